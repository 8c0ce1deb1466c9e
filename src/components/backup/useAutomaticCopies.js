// Runs the automatic copies for as long as the app is open, and tells the owner of a repair.
import { useEffect } from 'react';
import { runAction } from '@/components/common/actions.js';
import { startAutomaticCopies } from '@/state/automaticCopies.js';
import { startDay } from '@/state/clock.js';
import { useDatabase } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { showSnackbar } from '@/ui/index.js';

export function useAutomaticCopies() {
  const justRepaired = useDatabase((state) => state.justRepaired);
  useEffect(() => startAutomaticCopies(), []);
  useEffect(() => {
    if (!justRepaired) return;
    useDatabase.setState({ justRepaired: false });
    showSnackbar(getLocale().t('damage.repaired'));
    runAction(startDay);
  }, [justRepaired]);
}
