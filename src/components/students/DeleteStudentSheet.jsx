// Deletes a student for good, once the owner has seen what goes with them and typed a word.
import { useState } from 'react';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { readPaymentsAndRefunds } from '@/data/payments/paymentsAndRefunds.js';
import { deleteStudent } from '@/data/students/deleteStudent.js';
import { LANGUAGES } from '@/i18n/i18n.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { normalizeText } from '@/rules/text.js';
import { runWrite } from '@/state/database.js';
import { writeWithPhoto } from '@/state/studentPhotos.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  Notice,
  SheetFrame,
  TextField,
  closeSheet,
  goBack,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';
import { LeavingSheet } from './LeavingSheet.jsx';

export function DeleteStudentSheet({ student }) {
  const { t, isolate } = useLocale();
  const title = t('common.deleteNamed', { name: isolate(student.name) });
  return (
    <ReadSheet result={useRead(readPaymentsAndRefunds, student.id)} title={title}>
      {(payments) => (
        <DeleteConfirmation
          title={title}
          student={student}
          collected={sumBy(payments, ({ amount }) => amount)}
        />
      )}
    </ReadSheet>
  );
}

function DeleteConfirmation({ title, student, collected }) {
  const { t, money } = useLocale();
  const [typed, setTyped] = useState('');

  // Either language's word will do: not every phone has an Urdu keyboard.
  const confirmed = LANGUAGES.some(
    (lng) => normalizeText(typed) === normalizeText(t('deleteStudent.word', { lng })),
  );

  const [remove, busy] = useAction(async () => {
    await writeWithPhoto({ before: student.photoUri }, () => runWrite(deleteStudent, student.id));
    closeSheet();
    goBack();
    showSnackbar(t('common.deleted'));
  });

  return (
    <SheetFrame
      title={title}
      footer={
        <>
          <AppButton
            kind="danger"
            title={t('deleteStudent.confirm')}
            disabled={!confirmed}
            busy={busy}
            onPress={remove}
          />
          {student.status === 'active' && (
            <AppButton
              kind="outline"
              title={t('deleteStudent.leaveInstead')}
              onPress={() => openSheet(LeavingSheet, { students: [student] })}
            />
          )}
        </>
      }
    >
      <AppText>{t('deleteStudent.effect')}</AppText>
      {collected > 0 && (
        <Notice tone="warn">{t('deleteStudent.money', { amount: money(collected) })}</Notice>
      )}
      <TextField
        label={t('deleteStudent.type')}
        value={typed}
        onChange={setTyped}
        autoCapitalize="none"
      />
    </SheetFrame>
  );
}
