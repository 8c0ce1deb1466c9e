// What the student form asks around a Save.
import { BalanceAfter, LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { admitNewStudent, readTwins, waiveFeesBeforeJoining } from '@/data/students/admission.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { previewWrite, runRead, runWrite } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { ListGroup, ListItem, showDialog } from '@/ui/index.js';
import { goToStudent } from './StudentListItem.jsx';
import { formatBill } from './feeText.js';

/** Whether to go on, having asked about anyone who looks like the same student or has the roll number. */
export async function confirmNotTwin(typed, studentId) {
  const { t, isolate } = getLocale();
  const { sameName, sameRoll } = await runRead(readTwins, typed, studentId);
  const twins = [...new Map([...sameName, ...sameRoll].map((twin) => [twin.id, twin])).values()];
  if (twins.length === 0) return true;
  const answer = await showDialog({
    title: t(sameName.length > 0 ? 'twin.title' : 'twin.rollTitle'),
    body: [
      sameName.length > 0 && t('twin.sameName'),
      sameRoll.length > 0 && t('twin.sameRoll', { rollNo: isolate(sameRoll[0].rollNo) }),
    ]
      .filter(Boolean)
      .join(' '),
    content: <TwinList twins={twins} />,
    choices: [
      ...(sameName.length > 0 ? [{ title: t('twin.open'), value: 'open', kind: 'outline' }] : []),
      { title: t('twin.saveAnyway'), value: 'save', kind: 'outline' },
    ],
    dismiss: t('common.keepEditing'),
  });
  if (answer === 'open') goToStudent(sameName[0].id);
  return answer === 'save';
}

function TwinList({ twins }) {
  const { t, ltr, joinDetails } = useLocale();
  return (
    <ListGroup>
      {twins.map(({ id, name, status, fatherName, phone, classNames }) => (
        <ListItem
          key={id}
          title={name}
          detail={joinDetails(
            status === 'left' && t('status.left'),
            fatherName,
            phone && ltr(phone),
            ...classNames,
          )}
        />
      ))}
    </ListGroup>
  );
}

/**
 * The month that billing starts in. If the join month is past it asks which is meant, and gives
 * undefined when the owner backs out.
 */
export async function askFirstMonth(typed, today) {
  const locale = getLocale();
  const { t, month } = locale;
  const [joined, current] = [monthOf(typed.joinDate), monthOf(today)];
  if (joined >= current) return joined;
  const choices = [];
  for (const billFrom of [joined, current, shiftMonth(current, 1)]) {
    const { dues, monthlyFee } = await previewWrite(admitNewStudent, { ...typed, billFrom });
    if (monthlyFee === null) return joined;
    choices.push({
      value: billFrom,
      kind: 'outline',
      title: t('admission.from', { month: month(billFrom), bill: formatBill(dues, locale) }),
    });
  }
  return showDialog({
    title: t('admission.firstMonth'),
    body: t('admission.firstMonthHint'),
    choices,
  });
}

/** Offers to waive the `fees` that a later join date has passed. Gives the ids of those waived. */
export async function offerJoiningWaiver(studentId, fees) {
  if (fees.length === 0) return [];
  const { t } = getLocale();
  const ids = fees.map(({ id }) => id);
  const { students } = await previewWrite(waiveFeesBeforeJoining, studentId, ids);
  const agreed = await showDialog({
    title: t('beforeJoining.title', { count: ids.length }),
    content: (
      <>
        <LedgerChanges students={students} />
        <BalanceAfter students={students} />
      </>
    ),
    choices: [{ title: t('beforeJoining.waive', { count: ids.length }), value: true }],
    dismiss: t('beforeJoining.keep'),
  });
  if (!agreed) return [];
  await runWrite(waiveFeesBeforeJoining, studentId, ids);
  return ids;
}
