// Asks what a roster leaves open: whether two rows are one child, or which of their amounts holds.
import { useState } from 'react';
import { rosterWords } from '@/i18n/importText.js';
import { paidMonthly } from '@/rules/import/merging.js';
import { answersLike } from '@/rules/import/newStudents.js';
import { useWords } from '@/state/useLocale.js';
import { Ink, ListLine, Ruled, SheetFrame, SwitchLine, lowerSheet } from '@/ui/index.js';

/** `others` are the open questions of the same kind. `onAnswers` gets answers by question key. */
export function QuestionSheet({ question, others, onAnswers }) {
  const words = useWords();
  const { t, dotted, list, ltr, money } = words;
  const { place, choice } = rosterWords(words);
  const [forAll, setForAll] = useState(false);
  const { kind, rows, choices } = question;

  function known({ father, phone, roll, classes }) {
    return dotted(
      father,
      phone && ltr(phone),
      roll && t('student.roll', { rollNo: roll }),
      list(classes),
    );
  }

  function knownFrom({ says }) {
    return known({ ...says, phone: says.phone.phone });
  }

  function detailOf({ child, row }) {
    if (child) return child.student ? known(child.student) : knownFrom(child.rows[0]);
    if (!row) return null;
    if (kind !== 'terms') return dotted(place(row), list(row.says.classes));
    const fee = paidMonthly(row.says);
    const price =
      fee === null ? row.typed.discount : t('classes.feeAMonth', { amount: money(fee) });
    return dotted(
      list(row.says.classes),
      price,
      t(row.says.status ? 'workbook.left' : 'workbook.active'),
    );
  }

  function answer(chosen) {
    onAnswers({ ...answersLike(chosen, forAll ? others : []), [question.key]: chosen.value });
    lowerSheet();
  }

  return (
    <SheetFrame
      title={rows[0].says.name}
      detail={kind === 'child' && dotted(place(rows[0]), knownFrom(rows[0]))}
    >
      <Ink>{t(`roster.questions.${kind}`)}</Ink>
      {others.length > 0 && (
        <SwitchLine
          label={t('roster.forAll', { others: others.length })}
          value={forAll}
          onChange={setForAll}
        />
      )}
      <Ruled>
        {choices.map((offered) => (
          <ListLine
            key={offered.value}
            title={choice(offered)}
            detail={detailOf(offered)}
            onPress={() => answer(offered)}
          />
        ))}
      </Ruled>
    </SheetFrame>
  );
}
