// Take attendance: pick the day and the class.
import { readClassesOn } from '../../src/data/attendance.js';
import { RegisterLink } from '../../src/parts/classroom/RegisterLink.jsx';
import { DayStepper, useRouteDay } from '../../src/parts/DayStepper.jsx';
import { NoClasses } from '../../src/parts/group/NoClasses.jsx';
import { ReadList } from '../../src/parts/WhenRead.jsx';
import { useRead } from '../../src/state/useRead.js';
import { useWords } from '../../src/state/useWords.js';
import { PageFrame } from '../../src/ui/index.js';

export default function WhichRegister() {
  const { t } = useWords();
  const [date, setDate] = useRouteDay();
  return (
    <PageFrame
      title={t('more.attendance')}
      detail={t('register.whichClass')}
      pinned={<DayStepper value={date} onChange={setDate} />}
    >
      <ReadList
        reading={useRead(readClassesOn, date)}
        empty={<NoClasses />}
        renderLine={(group) => <RegisterLink group={group} date={date} />}
      />
    </PageFrame>
  );
}
