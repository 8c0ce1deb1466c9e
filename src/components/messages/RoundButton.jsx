// The way into a round of messages.
import { router } from 'expo-router';
import { useAction } from '@/components/common/actions.js';
import { readNewRound } from '@/data/messages/rounds.js';
import { runRead } from '@/state/database.js';
import { saveRound } from '@/state/rounds.js';
import { AppButton } from '@/ui/index.js';

export function goToRound(kind) {
  router.navigate(`/round?kind=${kind}`);
}

/** Steps through these students' parents, in place of any unfinished round of the same kind. */
export async function startRound(topic, studentIds) {
  await saveRound(await runRead(readNewRound, topic, studentIds));
  goToRound(topic.kind);
}

/** Takes AppButton's props too. */
export function RoundButton({ topic, students, ...button }) {
  const [start, busy] = useAction(() =>
    startRound(
      topic,
      students.map(({ id }) => id),
    ),
  );
  return <AppButton busy={busy} disabled={students.length === 0} onPress={start} {...button} />;
}
