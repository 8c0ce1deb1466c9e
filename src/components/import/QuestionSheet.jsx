// Asks what a spreadsheet leaves open about a row, such as whether it is a namesake or has left.
import { useState } from 'react';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { paidMonthly } from '@/rules/import/merging.js';
import { AppText, ListGroup, ListItem, SheetFrame, SwitchRow, closeSheet } from '@/ui/index.js';

/** The same answer for other questions of a kind. "Same child" fits only where there is one namesake. */
function answersLike(chosen, questions) {
  const fitting = questions.filter(({ choices }) => !chosen.match || choices.length === 2);
  return Object.fromEntries(
    fitting.map(({ key, choices }) => [key, (chosen.match ? choices[0] : chosen).value]),
  );
}

/** `others` are the open questions of the same kind. `onAnswers` gets answers by question key. */
export function QuestionSheet({ question, others, onAnswers }) {
  const locale = useLocale();
  const { t, joinDetails, list, ltr, money } = locale;
  const text = importText(locale);
  const [forAll, setForAll] = useState(false);
  const { kind, rows, choices } = question;

  function known({ father, phone, roll, classes }) {
    return joinDetails(
      father,
      phone && ltr(phone),
      roll && t('student.roll', { rollNo: roll }),
      list(classes),
    );
  }

  function knownFrom({ typed, classes = [] }) {
    return known({ ...typed, classes });
  }

  function detailOf({ match, row }) {
    if (match) return match.student ? known(match.student) : knownFrom(match.rows[0]);
    if (!row) return null;
    if (kind !== 'fee') return joinDetails(text.place(row), list(row.classes));
    const fee = paidMonthly(row.values);
    const price =
      fee === null ? row.typed.discount : t('classes.feeAMonth', { amount: money(fee) });
    return joinDetails(
      list(row.classes),
      price,
      t(row.values.status ? 'export.left' : 'export.active'),
    );
  }

  function answer(chosen) {
    onAnswers({ ...answersLike(chosen, forAll ? others : []), [question.key]: chosen.value });
    closeSheet();
  }

  return (
    <SheetFrame
      title={rows[0].typed.name}
      detail={rows.length === 1 && joinDetails(text.place(rows[0]), knownFrom(rows[0]))}
    >
      <AppText>{text.question(question)}</AppText>
      {others.length > 0 && (
        <SwitchRow
          label={t('import.forAll', { others: others.length })}
          value={forAll}
          onChange={setForAll}
        />
      )}
      <ListGroup>
        {choices.map((offered) => (
          <ListItem
            key={offered.value}
            title={text.choice(question, offered)}
            detail={detailOf(offered)}
            onPress={() => answer(offered)}
          />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}
