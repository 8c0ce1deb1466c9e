// The form that changes a student, and the offers that follow a change to what they pay.
import { useState } from 'react';
import { SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import { updateStudentDetails } from '@/data/students/students.js';
import { useLocale } from '@/i18n/useLocale.js';
import { studentFormValues, studentSchema } from '@/rules/students.js';
import { runWrite } from '@/state/database.js';
import { writeWithPhoto } from '@/state/studentPhotos.js';
import { PageFrame, goBack, showSnackbar } from '@/ui/index.js';
import { StudentFields } from './StudentFields.jsx';
import { EditEffect } from './saveEffects.jsx';
import { confirmNotTwin, offerJoiningWaiver } from './studentQuestions.jsx';

export function EditStudentForm({ student, classes }) {
  const { t } = useLocale();
  const [initial] = useState(() => ({ ...studentFormValues(student), picture: null }));
  const form = useSchemaForm({
    schema: studentSchema,
    initial,
    async save(typed) {
      if (!(await confirmNotTwin(typed, student.id))) return NOT_SAVED;
      return writeWithPhoto({ ...typed, before: student.photoUri }, (photoUri) =>
        runWrite(updateStudentDetails, student.id, { ...typed, photoUri }),
      );
    },
    async after({ result: { feesBeforeJoining, repricings } }) {
      const waivedIds = await offerJoiningWaiver(student.id, feesBeforeJoining);
      await offerRepricing(repricings.filter(({ id }) => !waivedIds.includes(id)));
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  const footer = (
    <>
      <EditEffect form={form} studentId={student.id} />
      <SubmitButton form={form} />
    </>
  );
  return (
    <PageFrame title={t('student.edit')} unsaved={form.unsaved} footer={footer}>
      <StudentFields form={form} classes={classes} studentId={student.id} />
    </PageFrame>
  );
}
