// Home: today's collection, the quick jobs, the month's figures and today's classes.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RegisterLink } from '@/components/attendance/RegisterLink.jsx';
import { BackupNotice } from '@/components/backup/lastBackup.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { ClockNotice } from '@/components/fees/ClockNotice.jsx';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { MonthFigures } from '@/components/reports/MonthFigures.jsx';
import { readHome } from '@/data/home/home.js';
import { AdSlot } from '@/device/AdSlot.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy, useToday } from '@/state/database.js';
import { usePro } from '@/state/pro.js';
import { useRead } from '@/state/useRead.js';
import {
  AppIcon,
  AppText,
  HStack,
  ListGroup,
  ListItem,
  PageFrame,
  QuickTile,
  StatusTag,
  Subheading,
  Surface,
  Touchable,
  VStack,
  VirtualList,
} from '@/ui/index.js';

const CLASSES_IN_VIEW = 4;

export default function HomeScreen() {
  const { t, weekday, dayAndMonth } = useLocale();
  const today = useToday();
  const result = useRead(readHome);
  return (
    <PageFrame
      tab
      title={useAcademy().name}
      detail={weekday(today) + t('common.comma') + dayAndMonth(today)}
    >
      <VStack grow>
        <ReadResult result={result}>
          {(home) => (
            <VirtualList
              header={<Overview home={home} />}
              items={home.classes}
              renderRow={(classGroup) => <RegisterLink classGroup={classGroup} date={today} />}
              empty={<NoClassToday hasClasses={home.hasClasses} />}
              list={{ initialNumToRender: CLASSES_IN_VIEW }}
            />
          )}
        </ReadResult>
      </VStack>
      <AdSlot pro={usePro()} />
    </PageFrame>
  );
}

function Overview({ home }) {
  const { t } = useLocale();
  return (
    <>
      <ClockNotice />
      <CollectedToday home={home} />
      <HStack even>
        <QuickTile
          icon="checkmark-done"
          title={t('attendance.take')}
          onPress={() => router.push('/attendance')}
        />
        <QuickTile
          icon="cash-outline"
          title={t('payments.add')}
          onPress={() => router.push('/pay')}
        />
        <QuickTile icon="person-add-outline" title={t('students.add')} onPress={goToNewStudent} />
      </HStack>
      <BackupNotice />
      <ThisMonth home={home} />
      <Subheading>{t('home.classesToday')}</Subheading>
    </>
  );
}

function CollectedToday({ home }) {
  const { t, money, joinDetails } = useLocale();
  return (
    <Touchable onPress={() => router.navigate('/collection?date=')}>
      <Surface today>
        <HStack>
          <VStack grow>
            <AppText kind="secondary">
              {joinDetails(
                t('home.collectedToday'),
                t('collection.payments', { count: home.paymentsToday }),
              )}
            </AppText>
            <AppText kind="hero">{money(home.collectedToday)}</AppText>
          </VStack>
          <AppIcon name="chevron-forward" size={20} />
        </HStack>
      </Surface>
    </Touchable>
  );
}

function ThisMonth({ home: { figures, overdueCount } }) {
  const { t, monthName } = useLocale();
  return (
    <Surface style={styles.month}>
      <HStack spread>
        <Subheading>{monthName(figures.month)}</Subheading>
        <Touchable onPress={() => router.navigate(`/students?chip=overdue&visit=${Date.now()}`)}>
          <StatusTag tone={overdueCount ? 'bad' : 'good'}>
            {t('home.overdue', { students: overdueCount })}
          </StatusTag>
        </Touchable>
      </HStack>
      <MonthFigures figures={figures} />
    </Surface>
  );
}

function NoClassToday({ hasClasses }) {
  const { t } = useLocale();
  return (
    <ListGroup>
      {hasClasses ? (
        <ListItem icon="cafe-outline" title={t('home.noClassToday')} />
      ) : (
        <ListItem
          icon="add-circle-outline"
          title={t('classes.addFirst')}
          detail={t('classes.noneHint')}
          onPress={() => router.push('/class/form')}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 0, paddingBottom: 6, gap: 0 } });
