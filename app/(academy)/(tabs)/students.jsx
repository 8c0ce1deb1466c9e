// Students: search, the five chips, and everyone's balance.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { startAdmission } from '@/components/pro/paywall.js';
import { NoStudents } from '@/components/students/NoStudents.jsx';
import { SwipeableStudents } from '@/components/students/SwipeableStudents.jsx';
import { searchStudents } from '@/data/students/studentList.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import {
  ChipLine,
  FloatingAdd,
  NothingYet,
  PageFrame,
  PushButton,
  SearchEntry,
} from '@/ui/index.js';

const CHIPS = ['all', 'pending', 'paid', 'overdue', 'left'];

export default function StudentRoll() {
  const { t } = useWords();
  const params = useLocalSearchParams();
  const chip = CHIPS.includes(params.chip) ? params.chip : 'all';
  const [query, setQuery] = useState('');
  const reading = usePagedRead(searchStudents, { chip, query });
  const counts = reading.data?.counts;
  const chooseChip = (chosen) => router.setParams({ chip: chosen });

  const empty =
    counts && counts.all + counts.left > 0 ? (
      <NothingYet icon="people-outline" title={t(`students.noneUnder.${chip}`)}>
        <PushButton
          kind="outline"
          title={t(counts.all ? 'students.showAll' : 'students.showLeft')}
          onPress={() => chooseChip(counts.all ? 'all' : 'left')}
        />
      </NothingYet>
    ) : (
      <NoStudents query={query} onClear={() => setQuery('')} />
    );
  return (
    <PageFrame
      tab
      title={t('tabs.students')}
      detail={
        counts
          ? t(query ? 'students.found' : 'students.active', {
              students: counts.all + (query ? counts.left : 0),
            })
          : ' '
      }
      pinned={
        <>
          <SearchEntry label={t('students.search')} value={query} onChange={setQuery} />
          <ChipLine
            label={t('students.filter')}
            options={CHIPS.map((value) => ({
              value,
              label: `${t(`status.${value}`)} ${counts?.[value] ?? ''}`,
            }))}
            value={chip}
            onChange={chooseChip}
          />
        </>
      }
    >
      <WhenRead reading={reading}>
        {({ students }) => (
          <SwipeableStudents floating items={students} more={reading.more} empty={empty} />
        )}
      </WhenRead>
      <FloatingAdd title={t('common.add')} onPress={startAdmission} />
    </PageFrame>
  );
}
