// A student's line in a ranking, with icons that send their result and share their card.
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import {
  AppText,
  DetailLine,
  GAP,
  HStack,
  IconOnlyButton,
  TOUCH_TARGET,
  Touchable,
  VStack,
  useIsNarrow,
  useTheme,
} from '@/ui/index.js';
import { TEST_CARDS_PDF } from './resultPdfs.js';
import { PositionBadge, ScoreTrail } from './scores.jsx';

export const RankingRow = memo(function RankingRow({ student, test, opened }) {
  const { t, joinDetails } = useLocale();
  const narrow = useIsNarrow();
  const detail = joinDetails(
    student.status === 'left' && t('status.left'),
    student.fatherName ?? student.rollNo,
  );
  const score = <ScoreTrail result={student} maxMarks={test.maxMarks} inline={narrow} />;
  return (
    <HStack gap="none">
      <Touchable onPress={() => goToStudent(student.id)} style={styles.result}>
        <PositionBadge position={student.position} />
        <VStack grow align="start">
          <AppText kind="strong" lines={2}>
            {student.name}
          </AppText>
          <DetailLine text={detail} />
          {narrow && score}
        </VStack>
        {!narrow && score}
      </Touchable>
      {student.absent !== null && (
        <ResultActions student={student} testId={test.id} opened={opened} />
      )}
    </HStack>
  );
});

function ResultActions({ student, testId, opened }) {
  const { t } = useLocale();
  const message = useMessageButton({ kind: 'result', testId }, [student]);
  const card = usePdfButton(TEST_CARDS_PDF, { testId, studentIds: [student.id] });
  return (
    <>
      <RowAction
        {...message}
        {...(opened && { icon: 'checkmark-circle', tone: 'good' })}
        label={`${t(opened ? 'messages.opened' : 'messages.sendResult')}: ${student.name}`}
      />
      <RowAction {...card} label={`${t('resultCards.one')}: ${student.name}`} />
    </>
  );
}

function RowAction({ busy, ...button }) {
  const { palette } = useTheme();
  if (!busy) return <IconOnlyButton {...button} />;
  return <ActivityIndicator aria-label={button.label} color={palette.brand} style={styles.busy} />;
}

const styles = StyleSheet.create({
  result: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingStart: 10,
    paddingEnd: GAP.xs,
    paddingVertical: 6,
  },
  busy: { width: TOUCH_TARGET },
});
