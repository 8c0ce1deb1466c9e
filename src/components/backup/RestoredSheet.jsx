// What follows a restore: Undo, and on a new phone the last receipt number and Restore purchases.
import { useEffect } from 'react';
import { tryAndTell, useAttempt } from '@/components/common/actions.js';
import { BoundNumber, SubmitButton } from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { restoreProAndTell } from '@/components/pro/purchaseResult.js';
import { raiseReceiptNumber } from '@/data/settings/academy.js';
import { lastReceiptEntry } from '@/rules/backup.js';
import { accept } from '@/rules/inputs.js';
import { noteInLog } from '@/state/backupLog.js';
import { useAcademy, writeBooks } from '@/state/database.js';
import { usePro } from '@/state/pro.js';
import { useWords } from '@/state/useLocale.js';
import { ActionList, Glyph, Ink, SheetFrame, lowerSheet, useOverlays } from '@/ui/index.js';
import { goBackTo } from './restoreActions.jsx';

export function RestoredSheet({ newPhone, safetyCopy }) {
  const { t } = useWords();
  const academy = useAcademy();
  const pro = usePro();
  const [restorePurchases, busy] = useAttempt(restoreProAndTell);
  const schema = lastReceiptEntry(academy);
  const form = useEntryForm({
    schema,
    initial: { lastReceiptNo: String(academy.nextReceiptNo - 1) },
    save: (typed) => writeBooks(raiseReceiptNumber, accept(schema, typed).lastReceiptNo + 1),
    after: lowerSheet,
  });

  // Only the owner ends this: if the app is closed instead, the sheet is there at the next start.
  const closing = useOverlays(({ sheet }) => sheet?.closing);
  useEffect(() => {
    if (closing) tryAndTell(() => noteInLog({ justRestored: null }));
  }, [closing]);

  const actions = [
    newPhone &&
      !pro && {
        icon: 'star-outline',
        title: t('pro.restore'),
        detail: t(busy ? 'common.waiting' : 'restoring.proHint'),
        disabled: busy,
        onPress: restorePurchases,
      },
    safetyCopy && {
      icon: 'arrow-undo-outline',
      title: t('restoring.undo'),
      detail: t('restoring.undoHint'),
      onPress() {
        tryAndTell(() => goBackTo(safetyCopy));
        lowerSheet();
      },
    },
  ];
  return (
    <SheetFrame
      title={t('restoring.done')}
      detail={academy.name}
      lead={<Glyph name="checkmark-circle" size={32} tone="good" />}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} title={t('common.done')} disabled={busy} />}
    >
      {newPhone ? (
        <>
          <Ink>{t('restoring.lastReceiptWhy')}</Ink>
          <BoundNumber
            form={form}
            name="lastReceiptNo"
            label={t('restoring.lastReceipt')}
            selectTextOnFocus
          />
        </>
      ) : null}
      {actions.some(Boolean) && <ActionList actions={actions} />}
    </SheetFrame>
  );
}
