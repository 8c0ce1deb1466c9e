// What is being done, over a bar that shows how far it has got.
import { Gauge, Ink, Slab } from '../../ui/index.js';

export function AtWork({ label, percent }) {
  return (
    <Slab>
      <Ink kind="strong">{label}</Ink>
      <Gauge label={label} percent={percent} fill="gold" />
    </Slab>
  );
}
