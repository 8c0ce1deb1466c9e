// Students: search, the five chips, and everyone's balance.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { ReceiptsFound } from '@/components/payments/ReceiptsFound.jsx';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { NoStudents } from '@/components/students/NoStudents.jsx';
import { SwipeableStudents } from '@/components/students/SwipeableStudents.jsx';
import { searchStudentsAndReceipts } from '@/data/students/studentsTab.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import {
  AppButton,
  ChipRow,
  EmptyMessage,
  FloatingAddButton,
  PageFrame,
  SearchInput,
} from '@/ui/index.js';

const CHIPS = ['all', 'pending', 'paid', 'overdue', 'left'];

function chooseChip(chip) {
  router.setParams({ chip });
}

export default function StudentListScreen() {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const chip = CHIPS.includes(params.chip) ? params.chip : 'all';
  // A link to a chip comes with a new `visit`, so that an old search does not hide its students.
  const [search, setSearch] = useState({ query: '' });
  const query = search.visit === params.visit ? search.query : '';
  const setQuery = (typed) => setSearch({ query: typed, visit: params.visit });
  const result = usePagedRead(searchStudentsAndReceipts, { chip, query });
  const counts = result.data?.counts;

  const empty =
    counts && counts.all + counts.left > 0 ? (
      <EmptyMessage icon="people-outline" title={t(`students.noneUnder.${chip}`)}>
        <AppButton
          kind="outline"
          title={t(counts.all ? 'students.showAll' : 'students.showLeft')}
          onPress={() => chooseChip(counts.all ? 'all' : 'left')}
        />
      </EmptyMessage>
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
          <SearchInput label={t('students.search')} value={query} onChange={setQuery} />
          <ChipRow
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
      <ReadResult result={result}>
        {({ students, receipts }) => (
          <SwipeableStudents
            floating
            underControls
            items={students}
            more={result.more}
            header={receipts.length > 0 && <ReceiptsFound receipts={receipts} />}
            empty={receipts.length > 0 ? null : empty}
          />
        )}
      </ReadResult>
      <FloatingAddButton title={t('common.add')} onPress={goToNewStudent} />
    </PageFrame>
  );
}
