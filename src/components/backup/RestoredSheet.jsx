// What follows a restore: Undo, and on a new phone the last receipt number and Restore purchases.
import { useEffect, useState } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { FormNumber, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { restorePurchasesAndReport } from '@/components/pro/purchaseResult.js';
import { raiseReceiptNumber } from '@/data/settings/academy.js';
import { useLocale } from '@/i18n/useLocale.js';
import { lastReceiptSchema } from '@/rules/backup.js';
import { parseInput } from '@/rules/inputs.js';
import { updateBackupLog, useBackupLog } from '@/state/backupLog.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { usePro } from '@/state/pro.js';
import { ActionList, AppIcon, AppText, SheetFrame, closeSheet, useOverlays } from '@/ui/index.js';
import { goBackToCopy } from './restoreActions.jsx';

export function RestoredSheet({ newPhone, safetyCopy }) {
  const { t } = useLocale();
  const academy = useAcademy();
  const pro = usePro();
  const [restorePurchases, busy] = useAction(restorePurchasesAndReport);
  const [asksReceipt] = useState(() => newPhone || useBackupLog.getState().lastReceiptUnknown);
  const schema = lastReceiptSchema(academy);
  const form = useSchemaForm({
    schema,
    initial: { lastReceiptNo: String(academy.nextReceiptNo - 1) },
    async save(typed) {
      await runWrite(raiseReceiptNumber, parseInput(schema, typed).lastReceiptNo + 1);
      await updateBackupLog({ lastReceiptUnknown: false });
    },
    after: closeSheet,
  });

  // Only the owner ends this: if the app is closed instead, the sheet is there at the next start.
  const closing = useOverlays(({ sheet }) => sheet?.closing);
  useEffect(() => {
    if (!closing) return;
    // A full phone cannot store this, and the sheet must still stay closed.
    useBackupLog.setState({ justRestored: null });
    runAction(() => updateBackupLog({}));
  }, [closing]);

  const actions = [
    newPhone &&
      !pro && {
        icon: 'star-outline',
        title: t('pro.restore'),
        detail: t(busy ? 'common.waiting' : 'restore.proHint'),
        disabled: busy,
        onPress: restorePurchases,
      },
    safetyCopy && {
      icon: 'arrow-undo-outline',
      title: t('restore.undo'),
      detail: t('restore.undoHint'),
      onPress() {
        runAction(() => goBackToCopy(safetyCopy));
        closeSheet();
      },
    },
  ];
  return (
    <SheetFrame
      title={t('restore.done')}
      detail={academy.name}
      lead={<AppIcon name="checkmark-circle" size={32} tone="good" />}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} title={t('common.done')} disabled={busy} />}
    >
      {asksReceipt ? (
        <>
          <AppText>{t('restore.lastReceiptWhy')}</AppText>
          <FormNumber
            form={form}
            name="lastReceiptNo"
            label={t('restore.lastReceipt')}
            hint={t('restore.lastReceiptHint')}
            selectTextOnFocus
          />
        </>
      ) : null}
      {actions.some(Boolean) && <ActionList actions={actions} />}
    </SheetFrame>
  );
}
