// The student's attendance: the percentage, the three counts and a month's calendar.
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { readPresence } from '@/data/attendance/registers.js';
import { groupedBy } from '@/lib/lists.js';
import { presenceRate } from '@/rules/attendance.js';
import { WEEK, monthOf, weeksOf } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  CORNER,
  Down,
  Gauge,
  Ink,
  PushButton,
  Scrolling,
  Slab,
  TallyLine,
  stylesFrom,
} from '@/ui/index.js';
import { MARK_TONES, MarkCounts } from './AttendanceCounts.jsx';

export function PresenceTab({ student, header }) {
  const [month, setMonth] = useState(monthOf(useToday()));
  return (
    <Scrolling>
      {header}
      <WhenRead reading={useRead(readPresence, student.id, month)}>
        {({ counts, marks }) => (
          <>
            <PresenceSummary counts={counts} />
            <MonthStepper value={month} onChange={setMonth} />
            <MarkedMonth month={month} marks={marks} />
          </>
        )}
      </WhenRead>
    </Scrolling>
  );
}

function PresenceSummary({ counts }) {
  const { t, percent } = useWords();
  const rate = presenceRate(counts);
  return (
    <Slab>
      <TallyLine kind="hero" label={t('register.rate')} value={percent(rate)} />
      <Gauge label={t('register.rate')} percent={rate ?? 0} />
      <Across>
        <MarkCounts counts={counts} />
      </Across>
      {rate === null && (
        <PushButton
          kind="outline"
          title={t('register.take')}
          onPress={() => router.push('/attendance')}
        />
      )}
    </Slab>
  );
}

function MarkedMonth({ month, marks }) {
  const { t } = useWords();
  const marksOn = groupedBy(marks, ({ date }) => date);
  return (
    <Slab>
      <Down gap="xs">
        <Across even gap="none">
          {WEEK.map((day) => (
            <Ink key={day} kind="label" centred lines={1}>
              {t(`calendar.shortWeekdays.${day}`)}
            </Ink>
          ))}
        </Across>
        {weeksOf(month).map((week, row) => (
          <Across even gap="xs" key={row}>
            {week.map((day, column) =>
              day ? (
                <MarkedDay key={day} day={day} marks={marksOn.get(day)} />
              ) : (
                <View key={column} />
              ),
            )}
          </Across>
        ))}
      </Down>
    </Slab>
  );
}

/** A student in several classes can have different marks on one day, so each shows its letter. */
function MarkedDay({ day, marks = [] }) {
  const { t, dayAndMonth } = useWords();
  const styles = useStyles();
  const kinds = [...new Set(marks.map(({ mark }) => mark))];
  const name = [dayAndMonth(day), ...kinds.map((mark) => t(`register.${mark}`))].join(
    t('common.comma'),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.day,
        kinds.length === 1 && styles[kinds[0]],
        day === useToday() && styles.today,
      ]}
    >
      <Ink kind="small" centred>
        {Number(day.slice(8))}
      </Ink>
      <Across gap="xs">
        {kinds.map((mark) => (
          <Ink key={mark} kind="label" tone={MARK_TONES[mark]}>
            {t(`register.letters.${mark}`)}
          </Ink>
        ))}
      </Across>
    </View>
  );
}

const useStyles = stylesFrom((palette) => ({
  ...Object.fromEntries(
    Object.entries(MARK_TONES).map(([mark, tone]) => [
      mark,
      { backgroundColor: palette.wash[tone] },
    ]),
  ),
  day: {
    flexGrow: 1,
    minHeight: 42,
    alignItems: 'center',
    borderRadius: CORNER.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.fill.gold },
}));
