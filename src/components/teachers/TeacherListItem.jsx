// A teacher's row: their terms, and what remains to be paid.
import { router } from 'expo-router';
import { AmountAndStatus } from '@/components/students/StudentListItem.jsx';
import { describeTermsAhead } from '@/i18n/teacherText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { leftFrom } from '@/rules/teachers.js';
import { useToday } from '@/state/database.js';
import { AppText, ListItem } from '@/ui/index.js';

export function goToTeacher(teacherId) {
  router.push(`/teachers/${teacherId}`);
}

export function TeacherListItem({ teacher }) {
  const locale = useLocale();
  const lines = describeTermsAhead(teacher, useToday(), locale);
  const { remaining } = teacher;
  const trail =
    remaining > 0 ? (
      <AppText kind="strong" tone="warn">
        {locale.money(remaining)}
      </AppText>
    ) : (
      <AmountAndStatus amount={-remaining || null} status={remaining ? 'advance' : 'paid'} />
    );
  return (
    <ListItem
      title={teacher.name}
      detail={leftFrom(teacher) ? lines.at(-1) : lines[0]}
      tone={leftFrom(teacher) ? 'secondary' : undefined}
      trail={teacher.earned || teacher.paid ? trail : undefined}
      onPress={() => goToTeacher(teacher.id)}
    />
  );
}
