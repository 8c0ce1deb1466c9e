// The steps between an opened spreadsheet and its students being saved, and what is chosen in them.
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { NO_CHOICES, findNewStudents } from '@/rules/import/newStudents.js';
import { planImport } from '@/rules/import/plan.js';
import { readLayouts } from '@/spreadsheet/import/layouts.js';
import { parseImportRows } from '@/spreadsheet/import/rows.js';
import { withProgress } from '@/state/progress.js';
import { confirmDiscard } from '@/ui/index.js';
import { BillingStep } from './BillingStep.jsx';
import { ClassesStep } from './ClassesStep.jsx';
import { ColumnsStep } from './ColumnsStep.jsx';
import { StudentsStep } from './StudentsStep.jsx';

const STEPS = Object.entries({
  columns: ColumnsStep,
  students: StudentsStep,
  classes: ClassesStep,
  billing: BillingStep,
});

/** `opened` has the `sheets` and their `reading`. A clear file has its `rows` too, and starts at the students. */
export function ImportPreview({ opened, academy, onAnother }) {
  const { t, joinDetails } = useLocale();
  const [at, setAt] = useState(opened.rows ? 1 : 0);
  const [{ reading, rows, fileAnswers }, setFile] = useState(opened);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [saved, setSaved] = useState(false);

  const { corrected, skipped, answers, renamed, keptWhole, bySection } = choices;
  const found = useMemo(
    () =>
      rows &&
      findNewStudents(rows, academy, {
        corrected,
        skipped,
        answers,
        renamed,
        keptWhole,
        bySection,
      }),
    [rows, academy, corrected, skipped, answers, renamed, keptWhole, bySection],
  );
  const plan = useMemo(
    () => found && planImport(found.newStudents, academy, choices),
    [found, academy, choices],
  );

  useEffect(() => {
    if (saved) router.dismissTo('/');
  }, [saved]);

  /** Corrections and answers are about the rows as read, so they go when those do. */
  async function startOver(change) {
    if (choices !== NO_CHOICES && !(await confirmDiscard(t))) return;
    setChoices(NO_CHOICES);
    change();
  }

  function answerAboutFile(key, value) {
    const now = { ...fileAnswers, [key]: value };
    setFile({ fileAnswers: now, reading: readLayouts(opened.sheets, academy, now) });
  }

  const [goOn] = useAction(async () => {
    if (!rows) {
      const read = await withProgress('readingFile', (report) =>
        parseImportRows(reading, academy, report),
      );
      setFile({ fileAnswers, reading, rows: read });
    }
    if (at + 1 < STEPS.length) setAt(at + 1);
    else setSaved(true);
  });

  const [name, Step] = STEPS[at];
  return (
    <Step
      step={{
        title: t('settings.importStudents'),
        detail: joinDetails(
          t('import.step', { step: at + 1, steps: STEPS.length }),
          t(`import.steps.${name}`),
        ),
        unsaved: Boolean(rows || fileAnswers) && !saved,
        onBack: () => (at > 0 ? setAt(at - 1) : startOver(onAnother)),
      }}
      draft={{ reading, rows, academy, choices, found, plan }}
      choose={(change) => setChoices((now) => ({ ...now, ...change(now) }))}
      onAnswer={(key, value) => runAction(() => startOver(() => answerAboutFile(key, value)))}
      onAnother={onAnother}
      onDone={goOn}
    />
  );
}
