// The top of a teacher's page: their terms, and what they earned less what was paid out.
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/common/TextButton.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { readTeacherStatement } from '@/data/teachers/accounts.js';
import { describeRemaining, describeTermsAhead } from '@/i18n/teacherText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { teacherStatementPdf } from '@/pdf/teacherStatement.js';
import { useToday } from '@/state/database.js';
import { AppText, FigureRow, GAP, Separator, Surface, VStack } from '@/ui/index.js';

const STATEMENT_PDF = { read: readTeacherStatement, render: teacherStatementPdf };

export function TeacherSummary({ teacher }) {
  const locale = useLocale();
  const { t, money } = locale;
  const { earned, paid, remaining } = teacher;
  return (
    <Surface style={styles.card}>
      <VStack>
        {describeTermsAhead(teacher, useToday(), locale).map((line, index) => (
          <AppText key={line} kind={index ? 'secondary' : 'body'}>
            {line}
          </AppText>
        ))}
      </VStack>
      <Separator />
      <FigureRow label={t('teachers.earned')} value={money(earned)} />
      <FigureRow label={t('teachers.paidOut')} value={money(paid)} />
      <Separator />
      <FigureRow
        kind="figure"
        tone={remaining > 0 ? 'warn' : 'good'}
        {...describeRemaining(remaining, locale)}
      />
      <TextButton {...usePdfButton(STATEMENT_PDF, teacher.id)} title={t('pdf.shareStatement')} />
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: GAP.xs } });
