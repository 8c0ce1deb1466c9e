// Days marked as holidays, each with a button that takes it back.
import { TextButton } from '@/components/common/TextButton.jsx';
import { confirmWithUndo, runAction } from '@/components/common/actions.js';
import { deleteHolidays, markHoliday } from '@/data/attendance/holidays.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { ListGroup, ListItem } from '@/ui/index.js';

export function HolidayList({ days }) {
  const { t, list, longDay } = useLocale();
  async function remove({ date, holidays }) {
    await runWrite(deleteHolidays, holidays);
    const classIds = holidays.map(({ classId }) => classId);
    confirmWithUndo(t('holiday.removed'), () => runWrite(markHoliday, { first: date, classIds }));
  }
  return (
    <ListGroup>
      {days.map((day) => (
        <ListItem
          key={day.date}
          icon="sunny-outline"
          title={longDay(day.date)}
          detail={
            day.forAll
              ? t('holiday.forAll')
              : t('holiday.forSome', {
                  classes: list(day.holidays.map(({ className }) => className)),
                })
          }
          trail={
            <TextButton
              icon="close"
              title={t('holiday.remove')}
              about={longDay(day.date)}
              onPress={() => runAction(() => remove(day))}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
