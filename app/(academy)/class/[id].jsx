// A class's own page: its students and their balances, its registers and its tests.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RegistersTab } from '@/components/attendance/RegistersTab.jsx';
import { PupilsTab, TickedActions } from '@/components/classes/ClassStudentsTab.jsx';
import { timetableOf } from '@/components/classes/timetable.js';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { ClassTestsTab } from '@/components/exams/TestList.jsx';
import { readClassPage } from '@/data/classes/classActions.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, Ink, PageFrame, Slab, Tally, UnderlinedTabs } from '@/ui/index.js';

const TABS = { students: PupilsTab, registers: RegistersTab, tests: ClassTestsTab };

export default function ClassFile() {
  const { t } = useWords();
  return (
    <PageWhenRead
      reading={useRead(readClassPage, Number(useLocalSearchParams().id))}
      title={t('classes.one')}
    >
      {(page) => <OpenClassFile {...page} />}
    </PageWhenRead>
  );
}

function OpenClassFile({ group, students, totals }) {
  const words = useWords();
  const { t } = words;
  const [tab, setTab] = useState('students');
  // Null until the owner starts to choose students.
  const [tickedIds, setTickedIds] = useState(null);
  const Tab = TABS[tab];
  const header = (
    <>
      <ClassTotals totals={totals} />
      <UnderlinedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`classes.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <PageFrame
      title={group.name}
      detail={group.active ? timetableOf(group, words) : t('classes.inactive')}
      actions={[
        {
          icon: 'create-outline',
          label: t('classes.edit'),
          onPress: () => router.push(`/class/form?id=${group.id}`),
        },
      ]}
      footer={
        tickedIds && (
          <TickedActions
            group={group}
            students={students.filter(({ id }) => tickedIds.has(id))}
            onSaved={() => setTickedIds(null)}
          />
        )
      }
    >
      <Tab
        group={group}
        students={students}
        header={header}
        tickedIds={tickedIds}
        onTick={setTickedIds}
      />
    </PageFrame>
  );
}

function ClassTotals({ totals }) {
  const { t, money, monthName } = useWords();
  return (
    <Slab>
      <Ink kind="heading">{monthName(useToday())}</Ink>
      <Across spread wrap>
        <Tally label={t('figures.due')} value={money(totals.due)} />
        <Tally label={t('status.paid')} value={money(totals.paid)} tone="good" />
        <Tally
          label={t('figures.outstanding')}
          value={money(totals.outstanding)}
          tone={totals.outstanding ? 'bad' : 'text'}
        />
      </Across>
      <Ink kind="secondary">{t('classes.totalsHint')}</Ink>
    </Slab>
  );
}
