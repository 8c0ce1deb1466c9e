// A route that needs Pro. However it is reached, it is the paywall until Pro is active.
import { usePro } from '@/state/pro.js';
import { ProOffer } from './ProOffer.jsx';

export function ProOnly({ feature, children }) {
  return usePro() ? children : <ProOffer feature={feature} />;
}
