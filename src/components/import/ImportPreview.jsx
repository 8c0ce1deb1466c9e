// The four steps between an opened spreadsheet and its students being saved, and what is chosen in them.
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useLocale } from '@/i18n/useLocale.js';
import { NO_CHOICES, findNewStudents } from '@/rules/import/newStudents.js';
import { planImport } from '@/rules/import/plan.js';
import { confirmDiscard } from '@/ui/index.js';
import { BillingStep } from './BillingStep.jsx';
import { ClassFeesStep } from './ClassFeesStep.jsx';
import { ColumnsStep } from './ColumnsStep.jsx';
import { RowsStep } from './RowsStep.jsx';

const STEPS = Object.entries({
  columns: ColumnsStep,
  students: RowsStep,
  classes: ClassFeesStep,
  billing: BillingStep,
});

export function ImportPreview({ opened, academy, onAnother }) {
  const { t, joinDetails } = useLocale();
  const [at, setAt] = useState(0);
  const [{ spreadsheet, rows, notes }, setReading] = useState({ spreadsheet: opened });
  const [choices, setChoices] = useState(NO_CHOICES);
  const [saved, setSaved] = useState(false);

  const { corrected, leftOut, answers, renamed } = choices;
  const found = useMemo(
    () => rows && findNewStudents(rows, academy, { corrected, leftOut, answers, renamed }),
    [rows, academy, corrected, leftOut, answers, renamed],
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

  const [name, Step] = STEPS[at];
  return (
    <Step
      step={{
        title: t('settings.importStudents'),
        detail: joinDetails(
          t('import.step', { step: at + 1, steps: STEPS.length }),
          t(`import.steps.${name}`),
        ),
        unsaved: Boolean(rows) && !saved,
        onBack: () => (at > 0 ? setAt(at - 1) : startOver(onAnother)),
      }}
      draft={{ spreadsheet, rows, notes, academy, choices, found, plan }}
      choose={(change) => setChoices((now) => ({ ...now, ...change(now) }))}
      onSpreadsheet={(changed) => startOver(() => setReading({ spreadsheet: changed }))}
      onRead={(reading) => setReading({ spreadsheet, ...reading })}
      onAnother={onAnother}
      onDone={() => (at + 1 < STEPS.length ? setAt(at + 1) : setSaved(true))}
    />
  );
}
