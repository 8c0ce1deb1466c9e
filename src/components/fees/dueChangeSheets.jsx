// The sheets that edit a due, waive it or undo its waiver. Each shows what its Save will do.
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormAmount, FormReason } from '@/components/common/formFields.jsx';
import { updateDueAmount } from '@/data/fees/dues.js';
import { undoWaiver, waiveDue } from '@/data/fees/waivers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dueEditSchema } from '@/rules/dues.js';
import { reasonSchema, tryParse } from '@/rules/inputs.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { runWrite } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { LedgerPreview } from './LedgerChanges.jsx';

export function useDueHeading(due) {
  const { t, money, dueName } = useLocale();
  return {
    title: dueName(due),
    detail: t('fees.paidOf', { paid: money(due.paid), amount: money(due.amount) }),
  };
}

export function AmountEditSheet({ due }) {
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={dueEditSchema}
      initial={{ amount: formatAmount(due.amount), reason: '' }}
      save={(typed) => runWrite(updateDueAmount, due.id, typed)}
    >
      {(form) => (
        <>
          <FormAmount form={form} large />
          <EditPreview form={form} due={due} />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

function EditPreview({ form, due }) {
  const typed = useWatch({ control: form.control, name: 'amount' });
  const { value: amount = due.amount } = tryParse(() => parseAmount(typed));
  return amount !== due.amount && <EditedLedger due={due} amount={typed} />;
}

function EditedLedger({ due, amount }) {
  return <LedgerPreview result={usePreview(updateDueAmount, due.id, { amount })} />;
}

export function UndoWaiverSheet({ due }) {
  const { t } = useLocale();
  const preview = usePreview(undoWaiver, due.id);
  return (
    <FormSheet
      {...useDueHeading(due)}
      save={() => runWrite(undoWaiver, due.id)}
      button={{ title: t('fees.confirmUndoWaiver'), disabled: !preview.ready }}
      done={t('fees.waiverUndone')}
    >
      {() => <LedgerPreview result={preview} />}
    </FormSheet>
  );
}

export function WaiverSheet({ due, way, whole }) {
  const preview = usePreview(waiveDue, due.id, { whole });
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={(typed) => runWrite(waiveDue, due.id, { ...typed, whole })}
      button={{ title: way.title, disabled: !preview.ready }}
      done={useLocale().t('fees.waiverSaved')}
    >
      {(form) => (
        <>
          <LedgerPreview result={preview} />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
