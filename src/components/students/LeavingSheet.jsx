// Marks students left, from the day they stopped coming, and offers to give back an advance.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { LedgerPreview } from '@/components/fees/LedgerChanges.jsx';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { markLeft, readLastPresentDay } from '@/data/students/leaving.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useToday } from '@/state/database.js';
import { usePreview, useRead } from '@/state/useRead.js';
import {
  AppButton,
  DateTimeField,
  ListGroup,
  ListItem,
  openSheet,
  showDialog,
} from '@/ui/index.js';

/** Offers each of these leavers their advance back, one after another. */
async function offerRefunds([student, ...others], locale) {
  if (!student) return;
  const { t, money, isolate } = locale;
  const agreed = await showDialog({
    title: t('refund.offerTitle'),
    body: t('refund.offerBody', { name: isolate(student.name), amount: money(student.credit) }),
    choices: [{ title: t('refund.give'), value: true }],
    dismiss: t('common.notNow'),
  });
  const next = () => offerRefunds(others, locale);
  if (agreed) openSheet(RefundSheet, { student, onSaved: next });
  else await next();
}

/** `classGroup` is the class whose page it was opened from, if any. */
export function LeavingSheet({ students, classGroup, onSaved }) {
  const locale = useLocale();
  const { t, money, list, monthName, shortDay } = locale;
  const today = useToday();
  const ids = students.map(({ id }) => id);
  const [date, setDate] = useState(today);
  const [waiveLastMonth, setWaiveLastMonth] = useState(false);
  const preview = usePreview(markLeft, ids, { date, waiveLastMonth });
  const unpaid = preview.data?.result;

  function describeClasses({ classNames }) {
    const others = classNames.filter((name) => name !== classGroup?.name);
    return (
      classNames.length > 1 &&
      t(classGroup ? 'leaving.alsoLeaves' : 'leaving.leaves', { classes: list(others) })
    );
  }

  function afterSaving(values, changes) {
    onSaved?.();
    offerRefunds(
      changes.students.filter((student) => student.credit > 0),
      locale,
    );
  }

  return (
    <FormSheet
      title={t('leaving.title')}
      detail={locale.who(students)}
      save={() => runWrite(markLeft, ids, { date, waiveLastMonth })}
      button={{ title: t('leaving.confirm'), disabled: !preview.ready }}
      done={t('leaving.marked')}
      onSaved={afterSaving}
    >
      {() => (
        <>
          <DateTimeField
            label={t('leaving.day')}
            hint={t('leaving.effect')}
            value={date}
            shown={shortDay(date)}
            latest={today}
            onChange={setDate}
          />
          {ids.length === 1 && (
            <LastPresentDay studentId={ids[0]} chosen={date} onChoose={setDate} />
          )}
          {unpaid > 0 && (
            <ListGroup>
              <ListItem
                title={t('leaving.waive', { month: monthName(date), amount: money(unpaid) })}
                ticked={waiveLastMonth}
                onPress={() => setWaiveLastMonth(!waiveLastMonth)}
              />
            </ListGroup>
          )}
          <LedgerPreview result={preview} lead={describeClasses} />
        </>
      )}
    </FormSheet>
  );
}

function LastPresentDay({ studentId, chosen, onChoose }) {
  const { t, shortDay } = useLocale();
  const { data: day } = useRead(readLastPresentDay, studentId);
  if (!day || day === chosen) return null;
  return (
    <AppButton
      kind="outline"
      title={t('leaving.lastPresent', { date: shortDay(day) })}
      onPress={() => onChoose(day)}
    />
  );
}
