// A student's row in a register or a marks sheet, with its control at the end or underneath.
import { StyleSheet } from 'react-native';
import { startAdmission } from '@/components/pro/paywall.js';
import { Portrait } from '@/components/students/StudentAvatar.jsx';
import { useWords } from '@/state/useLocale.js';
import { Across, Down, GAP, Ink, NothingYet, PushButton, useCramped } from '@/ui/index.js';

export function RollLine({ student, error, children }) {
  const { t, dotted } = useWords();
  const detail = dotted(
    student.status === 'left' && t('status.left'),
    student.rollNo ?? student.fatherName,
  );
  const cramped = useCramped();
  return (
    <Down gap="xs" style={styles.line}>
      <Across>
        <Portrait student={student} size="small" />
        <Down grow>
          <Ink kind="strong" lines={2}>
            {student.name}
          </Ink>
          {detail ? (
            <Ink kind="secondary" lines={1}>
              {detail}
            </Ink>
          ) : null}
        </Down>
        {!cramped && children}
      </Across>
      {cramped && <Across style={styles.under}>{children}</Across>}
      {error ? (
        <Ink kind="secondary" tone="bad" role="alert">
          {error}
        </Ink>
      ) : null}
    </Down>
  );
}

export function EmptyRoll({ classId }) {
  const { t } = useWords();
  return (
    <NothingYet icon="people-outline" title={t('classes.noStudents')}>
      <PushButton
        icon="person-add-outline"
        title={t('students.add')}
        onPress={() => startAdmission(classId)}
      />
    </NothingYet>
  );
}

const styles = StyleSheet.create({
  under: { justifyContent: 'flex-end' },
  line: { paddingHorizontal: 10, paddingVertical: GAP.sm },
});
