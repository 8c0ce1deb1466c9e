// Asks for the PIN in a dialog whenever something is waiting for it. What lies under it is kept.
import { useEffect } from 'react';
import { getLocale } from '@/state/locale.js';
import { closePinPrompt, usePin } from '@/state/pin.js';
import { showDialog } from '@/ui/index.js';
import { PinForm } from './PinForm.jsx';

export function usePinPrompt() {
  const prompt = usePin((state) => state.prompt);
  useEffect(() => {
    if (!prompt) return;
    const { t } = getLocale();
    showDialog({
      title: t('pin.needed'),
      dismiss: t('common.cancel'),
      dismissKind: 'outline',
      content: <PinForm />,
      closesWith: prompt.closed,
    }).then(closePinPrompt);
  }, [prompt]);
}
