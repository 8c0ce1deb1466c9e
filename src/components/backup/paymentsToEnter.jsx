// The payments that damaged records still showed, listed until the owner has entered them again.
import { updateBackupLog, useBackupLog } from '@/state/backupLog.js';
import { getLocale } from '@/state/locale.js';
import { showDialog } from '@/ui/index.js';
import { LostPaymentList } from './LostPaymentList.jsx';

export async function showPaymentsToEnter() {
  const { t } = getLocale();
  const entered = await showDialog({
    title: t('damage.enterAgain'),
    body: t('damage.enterAgainWhy'),
    content: <LostPaymentList lost={useBackupLog.getState().paymentsToEnter} />,
    choices: [{ title: t('damage.entered'), value: true }],
    dismiss: t('backup.notYet'),
  });
  if (entered) await updateBackupLog({ paymentsToEnter: null });
}
