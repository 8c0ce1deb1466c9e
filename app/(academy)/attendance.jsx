// Take attendance: pick the day and the class, or mark a holiday.
import { HolidayList } from '@/components/attendance/HolidayList.jsx';
import { HolidaySheet } from '@/components/attendance/HolidaySheet.jsx';
import { RegisterLink } from '@/components/attendance/RegisterLink.jsx';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { LessonMarks } from '@/components/students/LessonMarks.jsx';
import { readHolidaysFrom } from '@/data/attendance/holidays.js';
import { readClassesOn } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, PageFrame, openSheet } from '@/ui/index.js';

export default function ChooseRegisterScreen() {
  const { t } = useLocale();
  const [date, setDate] = useRouteDay();
  const tutoring = Boolean(useAcademy().tutoring);
  const classes = useRead(readClassesOn, date);
  const holiday = useRead(readHolidaysFrom, date).data?.find((day) => day.date === date);
  const hasClasses = classes.data?.length > 0;
  return (
    <PageFrame
      title={t('more.attendance')}
      detail={(hasClasses || !tutoring) && t('attendance.whichClass')}
      pinned={<DayStepper value={date} onChange={setDate} />}
    >
      <ReadList
        result={classes}
        header={
          (holiday || tutoring) && (
            <>
              {holiday && <HolidayList days={[holiday]} />}
              {tutoring && <LessonMarks date={date} />}
            </>
          )
        }
        empty={!tutoring && <NoClasses />}
        renderRow={(classGroup) => <RegisterLink classGroup={classGroup} date={date} />}
        footer={
          hasClasses && (
            <AppButton
              kind="quiet"
              icon="sunny-outline"
              title={t('holiday.mark')}
              onPress={() => openSheet(HolidaySheet, { date })}
            />
          )
        }
      />
    </PageFrame>
  );
}
