// Home: today's collection, the quick jobs, today's classes, what needs attention, and the month.
import { UnsavedSheetsLine } from '@/components/attendance/UnsavedSheetsLine.jsx';
import { BackupNotice } from '@/components/backup/lastBackup.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { ClockNotice } from '@/components/fees/ClockNotice.jsx';
import { FirstSteps } from '@/components/home/FirstSteps.jsx';
import { CollectedToday, ThisMonth } from '@/components/home/HomeTotals.jsx';
import { QuickTiles } from '@/components/home/QuickTiles.jsx';
import { TodaysClasses } from '@/components/home/TodaysClasses.jsx';
import { DuePromises } from '@/components/messages/DuePromises.jsx';
import { LockedTotals, PinResetNotice, useLockActions } from '@/components/pin/PinNotices.jsx';
import { FeesDueToday } from '@/components/students/FeesDueToday.jsx';
import { TodaysLessons } from '@/components/students/TodaysLessons.jsx';
import { readHome } from '@/data/home/home.js';
import { AdSlot } from '@/device/AdSlot.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useDatabase, useToday } from '@/state/database.js';
import { useLocked } from '@/state/pin.js';
import { usePro } from '@/state/pro.js';
import { useRead } from '@/state/useRead.js';
import { PageFrame, ScrollBody } from '@/ui/index.js';

export default function HomeScreen() {
  const { t, weekday, dayAndMonth } = useLocale();
  const today = useToday();
  const name = useDatabase((state) => state.academy.name);
  // A date in doubt is not shown, or the owner would copy it when asked to type today's.
  const inDoubt = useDatabase((state) => state.dateUnconfirmed);
  const day = inDoubt ? undefined : weekday(today) + t('common.comma') + dayAndMonth(today);
  return (
    <PageFrame tab title={name} detail={day} actions={useLockActions()}>
      <ScrollBody>
        <ClockNotice />
        <PinResetNotice />
        <HomeBody />
      </ScrollBody>
      <AdSlot pro={usePro()} />
    </PageFrame>
  );
}

function HomeBody() {
  return (
    <ReadResult result={useRead(readHome)}>{(home) => <HomeSections home={home} />}</ReadResult>
  );
}

function HomeSections({ home }) {
  const showsTotals = !useLocked() && Boolean(home.figures);
  const collected = showsTotals ? <CollectedToday {...home} /> : <LockedTotals />;
  return (
    <>
      {home.hasStudents ? collected : <FirstSteps hasClasses={home.hasClasses} />}
      <QuickTiles />
      <FeesDueToday students={home.feesDueToday} />
      {home.hasStudents && <TodaysLessons />}
      {home.hasClasses && <TodaysClasses classes={home.classes} />}
      <UnsavedSheetsLine />

      <DuePromises {...home.duePromises} />
      <BackupNotice />
      {!home.hasStudents && collected}
      {showsTotals && <ThisMonth {...home} />}
    </>
  );
}
