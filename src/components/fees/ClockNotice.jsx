// Home's line about a phone's date that has jumped, or that left records in the future.
import { router } from 'expo-router';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { PaymentListItem, paymentKey } from '@/components/payments/PaymentListItem.jsx';
import { deleteFutureFees, dismissFutureRecords, readFutureRecords } from '@/data/fees/clock.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useAcademy, useDatabase, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AttentionRow,
  FieldFrame,
  ListGroup,
  ListItem,
  Notice,
  SheetFrame,
  closeSheet,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';
import { askAboutDate } from './ConfirmDateSheet.jsx';

export function ClockNotice() {
  const { t } = useLocale();
  const dateUnconfirmed = useDatabase((state) => state.dateUnconfirmed);
  const wasSetBack = useAcademy().clockSetBackFrom > useToday();
  if (dateUnconfirmed)
    return <AttentionRow tone="bad" text={t('clock.paused')} onPress={askAboutDate} />;
  return wasSetBack && <FutureRecordsNotice />;
}

function FutureRecordsNotice() {
  const { t } = useLocale();
  const { data, error } = useRead(readFutureRecords);
  if (!error && !(data && hasAny(data))) return null;
  return <AttentionRow text={t('clock.future')} onPress={() => openSheet(FutureRecordsSheet)} />;
}

function hasAny({ fees, payments, students }) {
  return fees.count + payments.length + students.length > 0;
}

function FutureRecordsSheet() {
  return (
    <ReadSheet result={useRead(readFutureRecords)} title={useLocale().t('clock.future')}>
      {(records) => <FutureRecords {...records} />}
    </ReadSheet>
  );
}

function FutureRecords({ fees, payments, students }) {
  const { t, money, date } = useLocale();
  const [removeFees, busy] = useAction(async () => {
    await runWrite(deleteFutureFees);
    if (payments.length + students.length === 0) closeSheet();
    showSnackbar(t('common.deleted'));
  });
  const [dismiss] = useAction(() => runWrite(dismissFutureRecords).then(closeSheet));

  function editJoinDate({ id }) {
    closeSheet();
    router.push(`/student/form?id=${id}`);
  }

  return (
    <SheetFrame
      title={t('clock.future')}
      footer={<AppButton kind="quiet" title={t('clock.leaveThem')} onPress={dismiss} />}
    >
      {fees.count > 0 && (
        <Notice action={{ title: t('clock.removeFees'), busy, onPress: removeFees }}>
          {t('clock.futureFees', { count: fees.count, amount: money(fees.amount) })}
        </Notice>
      )}
      {payments.length + students.length > 0 && (
        <FieldFrame label={t('clock.correctThese')}>
          <ListGroup>
            {payments.map((entry) => (
              <PaymentListItem key={paymentKey(entry)} entry={entry} />
            ))}
            {students.map((student) => (
              <ListItem
                key={student.id}
                title={student.name}
                detail={`${t('student.joinDate')}: ${date(student.joinDate)}`}
                onPress={() => editJoinDate(student)}
              />
            ))}
          </ListGroup>
        </FieldFrame>
      )}
    </SheetFrame>
  );
}
