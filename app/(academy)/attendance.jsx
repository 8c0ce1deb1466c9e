// Take attendance: pick the day and the class.
import { RegisterLink } from '@/components/attendance/RegisterLink.jsx';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClassesOn } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { PageFrame } from '@/ui/index.js';

export default function ChooseRegisterScreen() {
  const { t } = useLocale();
  const [date, setDate] = useRouteDay();
  return (
    <PageFrame
      title={t('more.attendance')}
      detail={t('attendance.whichClass')}
      pinned={<DayStepper value={date} onChange={setDate} />}
    >
      <ReadList
        result={useRead(readClassesOn, date)}
        empty={<NoClasses />}
        renderRow={(classGroup) => <RegisterLink classGroup={classGroup} date={date} />}
      />
    </PageFrame>
  );
}
