// The import's second step: who will be added, and each row or question that needs the owner.
import { useState } from 'react';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import {
  AppButton,
  ChipRow,
  EmptyMessage,
  Notice,
  SwitchRow,
  VirtualList,
  openSheet,
  showDialog,
} from '@/ui/index.js';
import { FreeLimitNotice } from './FreeLimitNotice.jsx';
import { QuestionSheet } from './QuestionSheet.jsx';
import { RowSheet, WhichRowSheet } from './RowSheet.jsx';
import { StepFrame } from './StepFrame.jsx';
import { NewStudentRow, QuestionRow, SourceRow } from './previewRows.jsx';

const EXPLAINED = ['toFix', 'alreadyHere', 'skipped'];

export function StudentsStep({
  step,
  draft: { reading, academy, choices, found, plan },
  choose,
  onAnother,
  onDone,
}) {
  const locale = useLocale();
  const { t } = locale;
  const groups = {
    toCheck: [...found.problems, ...found.questions],
    toAdd: plan.students,
    toFix: plan.students.flatMap(({ rows }) => rows.filter(({ unread }) => unread.length > 0)),
    noRoom: plan.noRoom,
    alreadyHere: found.alreadyHere,
    skipped: found.skipped,
  };
  const offered = Object.keys(groups).filter((name) => name === 'toAdd' || groups[name].length > 0);
  const [wanted, setWanted] = useState(null);
  const group = offered.includes(wanted) ? wanted : offered[0];
  const unanswered = found.questions.filter(({ answer }) => !answer);

  function openRow(row) {
    const decide = (out, corrected) =>
      choose((now) => ({
        skipped: { ...now.skipped, [row.key]: out },
        corrected: corrected ? { ...now.corrected, [row.key]: corrected } : now.corrected,
      }));
    openSheet(RowSheet, {
      row,
      academy,
      onCorrect: (fixed) => decide(false, fixed),
      onLeaveOut: () => decide(true),
    });
  }

  function openStudent({ rows }) {
    if (rows.length === 1) openRow(rows[0]);
    else openSheet(WhichRowSheet, { rows, onPick: openRow });
  }

  function ask(question) {
    openSheet(QuestionSheet, {
      question,
      others: unanswered.filter((other) => other !== question && other.kind === question.kind),
      onAnswers: (answers) => choose((now) => ({ answers: { ...now.answers, ...answers } })),
    });
  }

  function agreesToSkip() {
    return showDialog({
      title: t('import.skipTitle', { count: found.problems.length }),
      body: t('import.skipBody'),
      choices: [{ title: t('import.skip'), value: true }],
    });
  }

  async function goOn() {
    if (unanswered.length > 0) ask(unanswered[0]);
    else if (found.problems.length === 0 || (await agreesToSkip())) onDone();
  }

  function renderRow(item) {
    if (item.choices) return <QuestionRow question={item} onPress={() => ask(item)} />;
    if (item.feeRows) return <NewStudentRow student={item} onPress={() => openStudent(item)} />;
    return (
      <SourceRow
        row={item}
        plain={['alreadyHere', 'skipped'].includes(group)}
        onPress={() => openRow(item)}
      />
    );
  }

  const open = found.problems.length + unanswered.length;
  const chips = offered.map((value) => ({
    value,
    label: `${t(`import.groups.${value}`)} ${value === 'toCheck' ? open : groups[value].length}`,
  }));
  const text = importText(locale);
  const remarks = EXPLAINED.includes(group)
    ? [t(`import.groupHints.${group}`)]
    : text.notes(reading);
  const extras =
    group === 'toAdd'
      ? reading.layouts.flatMap(({ columns }) =>
          columns.filter(({ meaning, values }) => meaning === 'unused' && values.length > 0),
        )
      : [];
  return (
    <StepFrame
      step={step}
      onward={{ onPress: goOn, disabled: plan.students.length === 0 }}
      pinned={
        <ChipRow label={t('students.filter')} options={chips} value={group} onChange={setWanted} />
      }
    >
      <VirtualList
        key={group}
        items={groups[group]}
        keyOf={(item) => item.key}
        renderRow={renderRow}
        header={
          plan.noRoom.length + remarks.length + extras.length > 0 && (
            <>
              <FreeLimitNotice plan={plan} />
              {remarks.length > 0 && <Notice>{remarks.join('\n')}</Notice>}
              {extras.length > 0 && (
                <SwitchRow
                  label={t('import.keepExtras')}
                  detail={text.some([...new Set(extras.map(text.columnName))])}
                  value={choices.keepsExtras}
                  onChange={(keepsExtras) => choose(() => ({ keepsExtras }))}
                />
              )}
            </>
          )
        }
        empty={
          <EmptyMessage
            icon="people-outline"
            title={t('import.noOneNew')}
            detail={t('import.noOneNewHint')}
          >
            <AppButton kind="outline" title={t('import.chooseAnother')} onPress={onAnother} />
          </EmptyMessage>
        }
      />
    </StepFrame>
  );
}
