// One row of a spreadsheet, to correct or to leave out.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormText } from '@/components/common/formFields.jsx';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { importRowSchema, parseRow } from '@/spreadsheet/import/cells.js';
import { AppButton, ListGroup, Notice, SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';
import { BalanceWorking } from './BalanceWorking.jsx';
import { SourceRow } from './previewRows.jsx';

const WORDS = { autoCapitalize: 'words' };
const AMOUNT = { digits: true, inputMode: 'numeric' };
const KEYPADS = {
  name: WORDS,
  father: WORDS,
  phone: { digits: true, inputMode: 'tel' },
  phone2: { digits: true, inputMode: 'tel' },
  roll: {},
  classes: WORDS,
  section: {},
  subjects: WORDS,
  joined: { digits: true },
  fee: AMOUNT,
  agreedFee: AMOUNT,
  discount: { digits: true },
  feeDay: AMOUNT,
  status: {},
  balance: AMOUNT,
  advance: AMOUNT,
  notes: { multiline: true },
};
const ONLY_IF_GIVEN = ['phone2', 'section', 'subjects', 'agreedFee', 'feeDay', 'notes'];

/** The fields at fault come first. */
function fieldsOf({ typed, faults, unread }) {
  const usual = Object.keys(KEYPADS).filter(
    (field) => typed[field] || !ONLY_IF_GIVEN.includes(field),
  );
  return [
    ...new Set([...[...faults, ...unread].map(({ field }) => field).filter(Boolean), ...usual]),
  ];
}

export function RowSheet({ row, academy, onCorrect, onLeaveOut }) {
  const locale = useLocale();
  const { t } = locale;
  const { place, faults } = importText(locale);
  const schema = importRowSchema(academy, row);
  const hints = {
    joined: t(row.monthFirst ? 'import.monthFirst' : 'import.dayFirst'),
    balance: row.steps.length > 0 && t('import.ownBalance'),
  };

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
      save={(typed) => onCorrect(parseRow({ ...row, typed }, academy))}
      button={{ title: t('import.correct') }}
      done={t('import.corrected')}
    >
      {(form) => (
        <>
          {!row.values && <Notice tone="bad">{faults(row.faults)}</Notice>}
          {row.unread.length > 0 && <Notice tone="warn">{faults(row.unread)}</Notice>}
          {row.working && <BalanceWorking row={row} />}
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
    <SheetFrame title={rows[0].typed.name} detail={useLocale().t('import.whichRow')}>
      <ListGroup>
        {rows.map((row) => (
          <SourceRow key={row.key} row={row} onPress={() => onPick(row)} />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}
