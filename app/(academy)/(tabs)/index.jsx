// Home: today's collection, the quick jobs, the month's figures and today's classes.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RegisterLink } from '@/components/attendance/RegisterLink.jsx';
import { BackupNudge } from '@/components/backup/lastBackup.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { ClockAdvice } from '@/components/fees/ClockNotice.jsx';
import { startAdmission } from '@/components/pro/paywall.js';
import { MonthFigures } from '@/components/reports/MonthFigures.jsx';
import { readHome } from '@/data/home/home.js';
import { AdSlot } from '@/device/AdSlot.jsx';
import { useAcademy, useToday } from '@/state/database.js';
import { usePro } from '@/state/pro.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  Down,
  Glyph,
  Ink,
  ListLine,
  LongList,
  PageFrame,
  QuickTile,
  Ruled,
  Slab,
  StatusTag,
  Subheading,
  Touch,
} from '@/ui/index.js';

const CLASSES_IN_VIEW = 4;

export default function FrontDesk() {
  const { t, weekday, dayAndMonth } = useWords();
  const today = useToday();
  const reading = useRead(readHome);
  return (
    <PageFrame
      tab
      title={useAcademy().name}
      detail={weekday(today) + t('common.comma') + dayAndMonth(today)}
    >
      <Down grow>
        <WhenRead reading={reading}>
          {(home) => (
            <LongList
              header={<Overview home={home} />}
              items={home.classes}
              renderLine={(group) => <RegisterLink group={group} date={today} />}
              empty={<NoClassToday hasClasses={home.hasClasses} />}
              list={{ initialNumToRender: CLASSES_IN_VIEW }}
            />
          )}
        </WhenRead>
      </Down>
      <AdSlot pro={usePro()} />
    </PageFrame>
  );
}

function Overview({ home }) {
  const { t } = useWords();
  return (
    <>
      <ClockAdvice futureFees={home.futureFees} />
      <CollectedToday home={home} />
      <Across even>
        <QuickTile
          icon="checkmark-done"
          title={t('register.take')}
          onPress={() => router.push('/attendance')}
        />
        <QuickTile
          icon="cash-outline"
          title={t('payment.add')}
          onPress={() => router.push('/pay')}
        />
        <QuickTile icon="person-add-outline" title={t('students.add')} onPress={startAdmission} />
      </Across>
      <BackupNudge />
      <ThisMonth home={home} />
      <Subheading>{t('home.classesToday')}</Subheading>
    </>
  );
}

function CollectedToday({ home }) {
  const { t, money, dotted } = useWords();
  return (
    <Touch onPress={() => router.navigate('/collection?date=')}>
      <Slab today>
        <Across>
          <Down grow>
            <Ink kind="secondary">
              {dotted(
                t('home.collectedToday'),
                t('collection.payments', { count: home.paymentsToday }),
              )}
            </Ink>
            <Ink kind="hero">{money(home.collectedToday)}</Ink>
          </Down>
          <Glyph name="chevron-forward" size={20} />
        </Across>
      </Slab>
    </Touch>
  );
}

function ThisMonth({ home: { figures, overdueCount } }) {
  const { t, monthName } = useWords();
  return (
    <Slab style={styles.month}>
      <Across spread>
        <Subheading>{monthName(figures.month)}</Subheading>
        <Touch onPress={() => router.navigate('/students?chip=overdue')}>
          <StatusTag tone={overdueCount ? 'bad' : 'good'}>
            {t('home.overdue', { students: overdueCount })}
          </StatusTag>
        </Touch>
      </Across>
      <MonthFigures figures={figures} />
    </Slab>
  );
}

function NoClassToday({ hasClasses }) {
  const { t } = useWords();
  return (
    <Ruled>
      {hasClasses ? (
        <ListLine icon="cafe-outline" title={t('home.noClassToday')} />
      ) : (
        <ListLine
          icon="add-circle-outline"
          title={t('classes.addFirst')}
          detail={t('classes.noneHint')}
          onPress={() => router.push('/class/form')}
        />
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 0, paddingBottom: 6, gap: 0 } });
