// What a change will do to several students, with those it affects alike on one line.
import { groupedBy } from '@/lib/lists.js';
import { useWords } from '@/state/useLocale.js';
import { ListLine, Ruled } from '@/ui/index.js';

export function EffectList({ students, describe }) {
  const { list } = useWords();
  return (
    <Ruled>
      {[...groupedBy(students, describe)].map(([effect, alike]) => (
        <ListLine key={effect} title={effect} detail={list(alike.map(({ name }) => name))} />
      ))}
    </Ruled>
  );
}
