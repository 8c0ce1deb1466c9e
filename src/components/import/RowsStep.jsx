// The import's second step: who will be added, and each row or question that needs the owner.
import { useState } from 'react';
import { rosterWords } from '@/i18n/importText.js';
import { useWords } from '@/state/useLocale.js';
import {
  Advice,
  ChipLine,
  LongList,
  NothingYet,
  PushButton,
  askOwner,
  raiseSheet,
} from '@/ui/index.js';
import { FreeRoom } from './FreeLimitNotice.jsx';
import { QuestionSheet } from './QuestionSheet.jsx';
import { RowSheet, WhichRowSheet } from './RowSheet.jsx';
import { StepFrame } from './StepFrame.jsx';
import { NewcomerLine, QuestionLine, SourceLine } from './previewRows.jsx';

export function RowsStep({
  step,
  draft: { notes, academy, found, plan },
  choose,
  onAnother,
  onDone,
}) {
  const words = useWords();
  const { t } = words;
  const groups = {
    toCheck: [...found.problems, ...found.questions],
    toAdd: plan.students,
    noRoom: plan.noRoom,
    alreadyHere: found.alreadyHere.flatMap((child) => child.rows),
    leftOut: found.leftOut,
  };
  const offered = Object.keys(groups).filter((name) => name === 'toAdd' || groups[name].length > 0);
  const [wanted, setWanted] = useState(null);
  const group = offered.includes(wanted) ? wanted : offered[0];
  const unanswered = found.questions.filter(({ answer }) => !answer);

  function openRow(row) {
    const decide = (out, corrected) =>
      choose((now) => ({
        leftOut: { ...now.leftOut, [row.key]: out },
        corrected: corrected ? { ...now.corrected, [row.key]: corrected } : now.corrected,
      }));
    raiseSheet(RowSheet, {
      row,
      academy,
      onCorrect: (fixed) => decide(false, fixed),
      onLeaveOut: () => decide(true),
    });
  }

  function openChild({ rows }) {
    if (rows.length === 1) openRow(rows[0]);
    else raiseSheet(WhichRowSheet, { rows, onPick: openRow });
  }

  function ask(question) {
    raiseSheet(QuestionSheet, {
      question,
      others: unanswered.filter((other) => other !== question && other.kind === question.kind),
      onAnswers: (answers) => choose((now) => ({ answers: { ...now.answers, ...answers } })),
    });
  }

  function agreesToSkip() {
    return askOwner({
      title: t('roster.skipTitle', { count: found.problems.length }),
      body: t('roster.skipBody'),
      choices: [{ title: t('roster.skip'), value: true }],
    });
  }

  async function goOn() {
    if (unanswered.length > 0) ask(unanswered[0]);
    else if (found.problems.length === 0 || (await agreesToSkip())) onDone();
  }

  function lineOf(item) {
    if (item.choices) return <QuestionLine question={item} onPress={() => ask(item)} />;
    if (item.terms) return <NewcomerLine child={item} onPress={() => openChild(item)} />;
    return <SourceLine row={item} onPress={() => openRow(item)} />;
  }

  const open = found.problems.length + unanswered.length;
  const chips = offered.map((value) => ({
    value,
    label: `${t(`roster.groups.${value}`)} ${value === 'toCheck' ? open : groups[value].length}`,
  }));
  const remarks =
    group === 'alreadyHere' ? [t('roster.untouched')] : notes.map(rosterWords(words).note);
  return (
    <StepFrame
      step={step}
      onward={{ onPress: goOn, disabled: plan.students.length === 0 }}
      pinned={
        <ChipLine label={t('students.filter')} options={chips} value={group} onChange={setWanted} />
      }
    >
      <LongList
        key={group}
        items={groups[group]}
        keyOf={(item) => item.key}
        renderLine={lineOf}
        header={
          plan.noRoom.length + remarks.length > 0 && (
            <>
              <FreeRoom plan={plan} />
              {remarks.length > 0 && <Advice>{remarks.join('\n')}</Advice>}
            </>
          )
        }
        empty={
          <NothingYet
            icon="people-outline"
            title={t('roster.noOneNew')}
            detail={t('roster.noOneNewHint')}
          >
            <PushButton kind="outline" title={t('roster.chooseAnother')} onPress={onAnother} />
          </NothingYet>
        }
      />
    </StepFrame>
  );
}
