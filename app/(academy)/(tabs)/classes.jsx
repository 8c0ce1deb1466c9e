// Classes, each with its timetable, size and fee.
import { router } from 'expo-router';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { timetableOf } from '@/components/classes/timetable.js';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Down, FloatingAdd, Ink, ListLine, PageFrame, StatusTag } from '@/ui/index.js';

export default function ClassShelf() {
  const { t } = useWords();
  return (
    <PageFrame tab title={t('tabs.classes')}>
      <ReadList
        floating
        reading={useRead(readClasses)}
        empty={<NoClasses />}
        renderLine={(group) => <ClassLine group={group} />}
      />
      <FloatingAdd title={t('common.add')} onPress={() => router.push('/class/form')} />
    </PageFrame>
  );
}

function ClassLine({ group }) {
  const words = useWords();
  const { t, money } = words;
  return (
    <ListLine
      title={group.name}
      detail={timetableOf(group, words)}
      trail={
        <Down align="end" gap="xs">
          <Ink kind="strong">{money(group.monthlyFee)}</Ink>
          <StatusTag tone={group.active ? 'brand' : 'secondary'}>
            {group.active ? t('students.count', { count: group.headcount }) : t('classes.inactive')}
          </StatusTag>
        </Down>
      }
      onPress={() => router.push(`/class/${group.id}`)}
    />
  );
}
