// One row of a spreadsheet, to correct or to leave out.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormText } from '@/components/common/formFields.jsx';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { checkedRow, importRowSchema } from '@/spreadsheet/import/rowSchema.js';
import { AppButton, ListGroup, Notice, SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';
import { SourceRow } from './previewRows.jsx';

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
  const locale = useLocale();
  const { t } = locale;
  const { place, faults } = importText(locale);
  const schema = importRowSchema(academy, row);
  const hints = { joined: t(row.monthFirst ? 'import.monthFirst' : 'import.dayFirst') };

  function leaveOut() {
    onLeaveOut();
    closeSheet();
    showSnackbar(t('import.wasLeftOut'));
  }

  return (
    <FormSheet
      title={place(row)}
      detail={row.typed.name}
      schema={schema}
      initial={row.typed}
      save={(typed) => onCorrect(checkedRow({ ...row, typed }, schema))}
      button={{ title: t('import.correct') }}
      done={t('import.corrected')}
    >
      {(form) => (
        <>
          {!row.says && <Notice tone="bad">{faults(row)}</Notice>}
          <AppButton
            kind="warning"
            icon="remove-circle-outline"
            title={t('import.leaveOut')}
            onPress={leaveOut}
          />
          {fieldsOf(row).map((name) => (
            <FormText
              key={name}
              form={form}
              name={name}
              label={t(`import.meanings.${name}`)}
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
    <SheetFrame title={rows[0].says.name} detail={useLocale().t('import.whichRow')}>
      <ListGroup>
        {rows.map((row) => (
          <SourceRow key={row.key} row={row} onPress={() => onPick(row)} />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}
