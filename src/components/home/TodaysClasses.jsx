// Today's classes on Home. Of many, it shows those still to be marked that are nearest to now.
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { RegisterLink } from '@/components/attendance/RegisterLink.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { ListGroup, ListItem, TitledSection } from '@/ui/index.js';

const MOST_SHOWN = 4;

function nearestToNow(classes, today) {
  const minutesAway = ({ startTime }) => Math.abs(dayjs().diff(`${today} ${startTime}`, 'minute'));
  const isMarked = ({ present }) => Number(present !== null);
  const nearest = classes
    .map((classGroup) => ({
      classGroup,
      marked: isMarked(classGroup),
      away: minutesAway(classGroup),
    }))
    .sort((one, other) => one.marked - other.marked || one.away - other.away)
    .slice(0, MOST_SHOWN)
    .map(({ classGroup }) => classGroup);
  return classes.filter((classGroup) => nearest.includes(classGroup));
}

export function TodaysClasses({ classes }) {
  const { t } = useLocale();
  const today = useToday();
  // The link to the rest takes a row too.
  const shown = classes.length > MOST_SHOWN + 1 ? nearestToNow(classes, today) : classes;
  return (
    <TitledSection title={t('home.classesToday')}>
      <ListGroup>
        {classes.length === 0 && <ListItem icon="cafe-outline" title={t('home.noClassToday')} />}
        {shown.map((classGroup) => (
          <RegisterLink key={classGroup.id} classGroup={classGroup} date={today} />
        ))}
        {shown.length < classes.length && (
          <ListItem
            tone="brand"
            title={t('home.allClasses', { classes: classes.length })}
            onPress={() => router.push('/attendance')}
          />
        )}
      </ListGroup>
    </TitledSection>
  );
}
