// The rows of the import preview: a line of the file, a student to be added, and a question.
import { rosterWords } from '@/i18n/importText.js';
import { useWords } from '@/state/useLocale.js';
import { Down, Ink, ListLine, StatusTag } from '@/ui/index.js';

export function SourceLine({ row, onPress }) {
  const words = useWords();
  const { place, faults } = rosterWords(words);
  const { name, father, classes } = row.typed;
  return (
    <ListLine
      title={words.dotted(place(row), name)}
      detail={row.says ? words.dotted(father, classes) : faults(row)}
      trail={row.says ? undefined : <StatusTag tone="bad">{words.t('roster.fix')}</StatusTag>}
      onPress={onPress}
    />
  );
}

export function NewcomerLine({ child, onPress }) {
  const { t, money, dotted, list } = useWords();
  const { name, roll, father, classes, owes, advance, left } = child;
  const trail = (
    <Down align="end">
      {owes > 0 && (
        <Ink kind="strong" tone="bad">
          {money(owes)}
        </Ink>
      )}
      {advance > 0 && (
        <Ink kind="small" tone="good">
          {t('ledger.hasAdvance', { amount: money(advance) })}
        </Ink>
      )}
      {left && <StatusTag tone="secondary">{t('status.left')}</StatusTag>}
    </Down>
  );
  return (
    <ListLine
      title={name}
      detail={dotted(roll, father, list(classes))}
      trail={trail}
      onPress={onPress}
    />
  );
}

export function QuestionLine({ question: { kind, rows, choices, answer }, onPress }) {
  const words = useWords();
  const { t, dotted } = words;
  const { place, choice } = rosterWords(words);
  const chosen = choices.find(({ value }) => value === answer);
  return (
    <ListLine
      title={dotted(place(rows.at(-1)), rows[0].says.name)}
      detail={chosen ? choice(chosen) : t(`roster.questions.${kind}`)}
      trail={
        <StatusTag tone={chosen ? 'good' : 'warn'}>
          {t(chosen ? 'roster.answered' : 'roster.answer')}
        </StatusTag>
      }
      onPress={onPress}
    />
  );
}
