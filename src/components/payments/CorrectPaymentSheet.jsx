// Corrects a payment. A new amount or student cancels its receipt and issues another.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { FormAmount, FormReason } from '@/components/common/formFields.jsx';
import { NOT_SAVED } from '@/components/common/useSchemaForm.js';
import { StudentListItem } from '@/components/students/StudentListItem.jsx';
import { correctPayment } from '@/data/payments/corrections.js';
import { searchStudents } from '@/data/students/studentList.js';
import { useLocale } from '@/i18n/useLocale.js';
import { tryParse } from '@/rules/inputs.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { paymentCorrectionSchema, withTransactionNo } from '@/rules/payments.js';
import { runWrite, useToday } from '@/state/database.js';
import { usePreview, useRead } from '@/state/useRead.js';
import { AppText, FigureRow, ListGroup, ListItem, Notice, SearchInput } from '@/ui/index.js';
import { AllocationList } from './AllocationList.jsx';
import { PaymentDetailFields, confirmTransactionNo } from './PaymentDetailFields.jsx';

const MATCHES_SHOWN = 4;

export function CorrectPaymentSheet({ receipt, onReissued }) {
  const { t } = useLocale();
  const { receiptNo, amount, method, date, note, parts } = receipt;
  const [student, setStudent] = useState(null);
  const studentIds = student ? [student.id] : undefined;
  return (
    <FormSheet
      title={t('payments.correctTitle', { number: receiptNo })}
      schema={withTransactionNo(paymentCorrectionSchema(useToday()))}
      initial={{
        amount: formatAmount(amount),
        method,
        date,
        note: note ?? '',
        transactionNo: receipt.transactionNo ?? '',
        reason: '',
      }}
      save={async (typed) =>
        (await confirmTransactionNo(typed, receiptNo))
          ? runWrite(correctPayment, receiptNo, { ...typed, studentIds })
          : NOT_SAVED
      }
      onSaved={(typed, saved) => saved.receiptNo !== receiptNo && onReissued(saved.receiptNo)}
    >
      {(form) => (
        <>
          <PayerField
            students={student ? [student] : parts.map((part) => part.student)}
            onChange={setStudent}
          />
          <FormAmount form={form} large />
          <PaymentDetailFields form={form} />
          <FormReason form={form} />
          <Reissue form={form} receipt={receipt} studentIds={studentIds} />
        </>
      )}
    </FormSheet>
  );
}

function PayerField({ students, onChange }) {
  const { t, list } = useLocale();
  const [searching, setSearching] = useState(false);
  if (searching)
    return (
      <PayerSearch
        onChoose={(student) => {
          onChange(student);
          setSearching(false);
        }}
      />
    );
  return (
    <ListGroup>
      <ListItem
        title={list(students.map(({ name }) => name))}
        trail={
          <AppText kind="small" tone="brand">
            {t('payments.changeStudent')}
          </AppText>
        }
        onPress={() => setSearching(true)}
      />
    </ListGroup>
  );
}

function PayerSearch({ onChoose }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchInput autoFocus label={t('students.search')} value={query} onChange={setQuery} />
      <ReadResult result={useRead(searchStudents, { chip: 'payers', query, limit: MATCHES_SHOWN })}>
        {({ students }) =>
          students.length === 0 ? (
            <Notice>{t('students.noMatch')}</Notice>
          ) : (
            <ListGroup>
              {students.map((student) => (
                <StudentListItem
                  key={student.id}
                  student={student}
                  onPress={() => onChoose(student)}
                />
              ))}
            </ListGroup>
          )
        }
      </ReadResult>
    </>
  );
}

function Reissue({ form, receipt, studentIds }) {
  const typed = useWatch({ control: form.control, name: 'amount' });
  const { value: amount } = tryParse(() => parseAmount(typed));
  if (!amount || (amount === receipt.amount && !studentIds)) return null;
  return <NewReceipt receiptNo={receipt.receiptNo} amount={typed} studentIds={studentIds} />;
}

// What a payment pays does not depend on its date, so the preview takes today's.
function NewReceipt({ receiptNo, ...typed }) {
  const { t, money, isolate } = useLocale();
  return (
    <ReadResult result={usePreview(correctPayment, receiptNo, { ...typed, date: '' })}>
      {({ receiptNo: next, parts, formerPayers }) =>
        next !== receiptNo && (
          <>
            <Notice>{t('payments.willReissue', { number: receiptNo, next })}</Notice>
            <AllocationList
              label={t('payments.thisPays')}
              parts={parts}
              students={parts.map((part) => part.student)}
            />
            {formerPayers.map(({ id, name, owes }) => (
              <FigureRow
                key={id}
                label={t('payments.willOwe', { name: isolate(name) })}
                value={money(owes)}
                tone={owes ? 'bad' : 'good'}
              />
            ))}
          </>
        )
      }
    </ReadResult>
  );
}
