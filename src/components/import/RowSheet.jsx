// One row of a roster, to correct or to leave out.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { BoundText } from '@/components/common/formFields.jsx';
import { rosterWords } from '@/i18n/importText.js';
import { checkedRow, rosterRowEntry } from '@/spreadsheet/import/rowSchema.js';
import { useWords } from '@/state/useLocale.js';
import { Advice, PushButton, Ruled, SheetFrame, flash, lowerSheet } from '@/ui/index.js';
import { SourceLine } from './previewRows.jsx';

const WORDS = { autoCapitalize: 'words' };
const AMOUNT = { digits: true, inputMode: 'numeric' };
const KEYPADS = {
  name: WORDS,
  father: WORDS,
  phone: { digits: true, inputMode: 'tel' },
  roll: {},
  classes: WORDS,
  joined: { digits: true },
  fee: AMOUNT,
  netFee: AMOUNT,
  discount: { digits: true },
  status: {},
  balance: AMOUNT,
  advance: AMOUNT,
  notes: { multiline: true },
};
const ONLY_IF_GIVEN = ['netFee', 'notes'];

/** The fields at fault come first. */
function fieldsOf({ typed, faults }) {
  const usual = Object.keys(KEYPADS).filter(
    (field) => typed[field] || !ONLY_IF_GIVEN.includes(field),
  );
  return [...new Set([...faults.map(({ field }) => field).filter(Boolean), ...usual])];
}

export function RowSheet({ row, academy, onCorrect, onLeaveOut }) {
  const words = useWords();
  const { t } = words;
  const { place, faults } = rosterWords(words);
  const schema = rosterRowEntry(academy, row);
  const hints = { joined: t(row.monthFirst ? 'roster.monthFirst' : 'roster.dayFirst') };

  function leaveOut() {
    onLeaveOut();
    lowerSheet();
    flash(t('roster.wasLeftOut'));
  }

  return (
    <FormSheet
      title={place(row)}
      detail={row.typed.name}
      schema={schema}
      initial={row.typed}
      save={(typed) => onCorrect(checkedRow({ ...row, typed }, schema))}
      button={{ title: t('roster.correct') }}
      done={t('roster.corrected')}
    >
      {(form) => (
        <>
          {!row.says && <Advice tone="bad">{faults(row)}</Advice>}
          <PushButton
            kind="warning"
            icon="remove-circle-outline"
            title={t('roster.leaveOut')}
            onPress={leaveOut}
          />
          {fieldsOf(row).map((name) => (
            <BoundText
              key={name}
              form={form}
              name={name}
              label={t(`roster.meanings.${name}`)}
              hint={hints[name]}
              {...KEYPADS[name]}
            />
          ))}
        </>
      )}
    </FormSheet>
  );
}

/** For a child who is on several rows. */
export function WhichRowSheet({ rows, onPick }) {
  return (
    <SheetFrame title={rows[0].says.name} detail={useWords().t('roster.whichRow')}>
      <Ruled>
        {rows.map((row) => (
          <SourceLine key={row.key} row={row} onPress={() => onPick(row)} />
        ))}
      </Ruled>
    </SheetFrame>
  );
}
