// A class's own page: its students and their balances, its registers and its tests.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RegistersTab } from '@/components/attendance/RegistersTab.jsx';
import { ClassMenu } from '@/components/classes/ClassMenu.jsx';
import { ClassStudentsTab, TickedActions } from '@/components/classes/ClassStudentsTab.jsx';
import { formatTimetable } from '@/components/classes/timetable.js';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { ClassTestsTab } from '@/components/exams/TestList.jsx';
import { LockedTotals } from '@/components/pin/PinNotices.jsx';
import { ClassTeachers } from '@/components/teachers/ClassTeachers.jsx';
import { readClassPage } from '@/data/classes/classActions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { useLocked } from '@/state/pin.js';
import { useRead } from '@/state/useRead.js';
import {
  AppText,
  FigureText,
  HStack,
  PageFrame,
  Surface,
  UnderlinedTabs,
  openSheet,
} from '@/ui/index.js';

const TABS = { students: ClassStudentsTab, registers: RegistersTab, tests: ClassTestsTab };

export default function ClassDetailScreen() {
  const { t } = useLocale();
  return (
    <ReadPage
      result={useRead(readClassPage, Number(useLocalSearchParams().id))}
      title={t('classes.one')}
    >
      {(page) => <ClassPage {...page} />}
    </ReadPage>
  );
}

function ClassPage({ classGroup, students, former, totals }) {
  const locale = useLocale();
  const { t } = locale;
  const [tab, setTab] = useState('students');
  // Null until the owner starts to choose students.
  const [tickedIds, setTickedIds] = useState(null);
  const Tab = TABS[tab];
  const locked = useLocked();
  const header = (
    <>
      {totals && !locked ? <ClassTotals totals={totals} /> : <LockedTotals />}
      <ClassTeachers classId={classGroup.id} />
      <UnderlinedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`classes.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <PageFrame
      title={classGroup.name}
      detail={classGroup.active ? formatTimetable(classGroup, locale) : t('classes.inactive')}
      actions={[
        {
          icon: 'create-outline',
          label: t('classes.edit'),
          onPress: () => router.push(`/class/form?id=${classGroup.id}`),
        },
        {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => openSheet(ClassMenu, { classGroup, students }),
        },
      ]}
      footer={
        tickedIds && (
          <TickedActions
            classGroup={classGroup}
            students={students.filter(({ id }) => tickedIds.has(id))}
            everyone={tickedIds.size === students.length}
            onSaved={() => setTickedIds(null)}
          />
        )
      }
    >
      <Tab
        classGroup={classGroup}
        students={students}
        former={former}
        header={header}
        tickedIds={tickedIds}
        onTick={setTickedIds}
      />
    </PageFrame>
  );
}

function ClassTotals({ totals }) {
  const { t, money, monthName } = useLocale();
  return (
    <Surface>
      <AppText kind="heading">{monthName(useToday())}</AppText>
      <HStack spread wrap>
        <FigureText label={t('figures.due')} value={money(totals.due)} />
        <FigureText label={t('status.paid')} value={money(totals.paid)} tone="good" />
        <FigureText
          label={t('figures.outstanding')}
          value={money(totals.outstanding)}
          tone={totals.outstanding ? 'bad' : 'text'}
        />
      </HStack>
    </Surface>
  );
}
