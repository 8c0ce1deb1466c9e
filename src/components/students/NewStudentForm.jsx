// The form that admits a student.
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { openPaywall } from '@/components/pro/paywall.js';
import { admitNewStudent, readNextRollNo } from '@/data/students/admission.js';
import { readPlacesLeft } from '@/data/students/students.js';
import { useLocale } from '@/i18n/useLocale.js';
import { joiningFeeDay } from '@/rules/admission.js';
import { admissionSchema, studentFormValues } from '@/rules/students.js';
import { runRead, runWrite, useAcademy, useToday } from '@/state/database.js';
import { writeWithPhoto } from '@/state/studentPhotos.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, HStack, PageFrame, VStack, showSnackbar } from '@/ui/index.js';
import { StudentFields } from './StudentFields.jsx';
import { AdmissionEffect } from './saveEffects.jsx';
import { askFirstMonth, confirmNotTwin } from './studentQuestions.jsx';
import { useSuggestion } from './useSuggestion.js';

function blankStudent({ classes, classIds, today, academy }) {
  const values = studentFormValues({
    name: '',
    classIds: classes
      .filter(({ id, active }) => active && classIds.includes(id))
      .map(({ id }) => id),
    discountType: 'none',
    joinDate: today,
    feeDay: academy.feeDayFromJoining ? joiningFeeDay(today) : null,
    photoUri: null,
    avatarIndex: null,
  });
  return { ...values, admissionFee: '', firstFee: null, picture: null };
}

export function NewStudentForm({ classes, classIds, onAnother }) {
  const { t, isolate } = useLocale();
  const [today, academy] = [useToday(), useAcademy()];
  const [initial] = useState(() => blankStudent({ classes, classIds, today, academy }));
  const form = useSchemaForm({
    schema: admissionSchema,
    initial,
    async save(values) {
      if ((await runRead(readPlacesLeft)) === 0) {
        openPaywall('students');
        return NOT_SAVED;
      }
      const typed = { ...values, chargeName: t('charge.admission') };
      const billFrom = (await confirmNotTwin(typed)) && (await askFirstMonth(typed, today));
      if (!billFrom) return NOT_SAVED;
      return writeWithPhoto(typed, (photoUri) =>
        runWrite(admitNewStudent, { ...typed, photoUri, billFrom }),
      );
    },
    after({ id }, typed, another) {
      showSnackbar(t('admission.added', { name: isolate(typed.name) }));
      if (another) onAnother(typed.classIds);
      else router.replace(`/student/${id}`);
    },
  });

  const [tickedIds, joinDate] = useWatch({ control: form.control, name: ['classIds', 'joinDate'] });
  useSuggestion(form, 'rollNo', useRead(readNextRollNo, tickedIds).data ?? '');
  useSuggestion(form, 'feeDay', academy.feeDayFromJoining ? String(joiningFeeDay(joinDate)) : '');

  const footer = (
    <>
      <AdmissionEffect form={form} />
      <HStack>
        <AppButton
          kind="outline"
          title={t('admission.saveAndAdd')}
          disabled={form.saving}
          onPress={() => form.submit(true)}
        />
        <VStack grow>
          <SubmitButton form={form} />
        </VStack>
      </HStack>
    </>
  );
  return (
    <PageFrame title={t('students.add')} unsaved={form.unsaved} footer={footer}>
      <StudentFields form={form} classes={classes} />
    </PageFrame>
  );
}
