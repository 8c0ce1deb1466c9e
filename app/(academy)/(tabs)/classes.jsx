// Classes, each with its timetable, size and fee.
import { router } from 'expo-router';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { formatTimetable } from '@/components/classes/timetable.js';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppText, FloatingAddButton, ListItem, PageFrame, StatusTag, VStack } from '@/ui/index.js';

export default function ClassesScreen() {
  const { t } = useLocale();
  return (
    <PageFrame tab title={t('tabs.classes')}>
      <ReadList
        floating
        result={useRead(readClasses)}
        empty={<NoClasses />}
        renderRow={(classGroup) => <ClassListItem classGroup={classGroup} />}
      />
      <FloatingAddButton title={t('common.add')} onPress={() => router.push('/class/form')} />
    </PageFrame>
  );
}

function ClassListItem({ classGroup }) {
  const locale = useLocale();
  const { t, money } = locale;
  return (
    <ListItem
      title={classGroup.name}
      detail={formatTimetable(classGroup, locale)}
      trail={
        <VStack align="end" gap="xs">
          {classGroup.monthlyFee !== null && (
            <AppText kind="strong">{money(classGroup.monthlyFee)}</AppText>
          )}
          <StatusTag tone={classGroup.active ? 'brand' : 'secondary'}>
            {classGroup.active
              ? t('students.count', { count: classGroup.headcount })
              : t('classes.inactive')}
          </StatusTag>
        </VStack>
      }
      onPress={() => router.push(`/class/${classGroup.id}`)}
    />
  );
}
