// Asks what a spreadsheet leaves open: whether two rows are one child, or which of their amounts holds.
import { useState } from 'react';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { paidMonthly } from '@/rules/import/merging.js';
import { answersLike } from '@/rules/import/newStudents.js';
import { AppText, ListGroup, ListItem, SheetFrame, SwitchRow, closeSheet } from '@/ui/index.js';

/** `others` are the open questions of the same kind. `onAnswers` gets answers by question key. */
export function QuestionSheet({ question, others, onAnswers }) {
  const locale = useLocale();
  const { t, joinDetails, list, ltr, money } = locale;
  const { place, choice } = importText(locale);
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

  function knownFrom({ says }) {
    return known({ ...says, phone: says.phone.phone });
  }

  function detailOf({ child, row }) {
    if (child) return child.student ? known(child.student) : knownFrom(child.rows[0]);
    if (!row) return null;
    if (kind !== 'terms') return joinDetails(place(row), list(row.says.classes));
    const fee = paidMonthly(row.says);
    const price =
      fee === null ? row.typed.discount : t('classes.feeAMonth', { amount: money(fee) });
    return joinDetails(
      list(row.says.classes),
      price,
      t(row.says.status ? 'export.left' : 'export.active'),
    );
  }

  function answer(chosen) {
    onAnswers({ ...answersLike(chosen, forAll ? others : []), [question.key]: chosen.value });
    closeSheet();
  }

  return (
    <SheetFrame
      title={rows[0].says.name}
      detail={kind === 'child' && joinDetails(place(rows[0]), knownFrom(rows[0]))}
    >
      <AppText>{t(`import.questions.${kind}`)}</AppText>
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
            title={choice(offered)}
            detail={detailOf(offered)}
            onPress={() => answer(offered)}
          />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}
