// Admits a student, or with `id` changes one.
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import { openPaywall } from '@/components/pro/paywall.js';
import { FeeFields, askFirstMonth } from '@/components/students/FeeFields.jsx';
import { PhoneField } from '@/components/students/PhoneField.jsx';
import { PictureField } from '@/components/students/PictureField.jsx';
import {
  createStudentWithCharge,
  readPlacesLeft,
  readStudentForm,
  updateStudentDetails,
} from '@/data/students/students.js';
import { useLocale } from '@/i18n/useLocale.js';
import { NEUTRAL_CARTOONS, admissionSchema, studentFormValues } from '@/rules/students.js';
import { runRead, runWrite, useToday } from '@/state/database.js';
import { takeRecoveredValues, writeWithPhoto } from '@/state/studentPhotos.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  HStack,
  PageFrame,
  ScrollBody,
  VStack,
  goBack,
  showSnackbar,
} from '@/ui/index.js';

export default function StudentFormScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  // Each "Save and add another" starts a new form, with the classes last chosen.
  const [next, setNext] = useState({ turn: 0, classIds: [Number(classId)] });
  const title = t(id ? 'student.edit' : 'students.add');
  return (
    <ReadPage result={useRead(readStudentForm, id ? Number(id) : null)} title={title}>
      {(records) => (
        <StudentFields
          key={next.turn}
          title={title}
          classIds={next.classIds}
          onAnother={(classIds) => setNext({ turn: next.turn + 1, classIds })}
          {...records}
        />
      )}
    </ReadPage>
  );
}

function newStudent(classes, classIds, today) {
  const active = classes.filter((classGroup) => classGroup.active).map(({ id }) => id);
  return {
    name: '',
    classIds: active.filter((id) => classIds.includes(id)),
    discountType: 'none',
    joinDate: today,
    photoUri: null,
    avatarIndex: Math.floor(Math.random() * NEUTRAL_CARTOONS),
  };
}

function StudentFields({ title, student, classes, classIds, onAnother }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const [initial] = useState(() => ({
    ...studentFormValues(student ?? newStudent(classes, classIds, today)),
    admissionFee: '',
    picture: null,
  }));

  const admission = {
    async save(typed) {
      if ((await runRead(readPlacesLeft)) === 0) {
        openPaywall('students');
        return NOT_SAVED;
      }
      const billFrom = await askFirstMonth(typed, classes, today, locale);
      if (!billFrom) return NOT_SAVED;
      const charge = typed.admissionFee.trim()
        ? { name: t('charge.admission'), amount: typed.admissionFee }
        : null;
      return writeWithPhoto(typed, (photoUri) =>
        runWrite(createStudentWithCharge, { ...typed, photoUri, billFrom }, charge),
      );
    },
    after(studentId, typed, another) {
      showSnackbar(t('admission.added', { name: locale.isolate(typed.name) }));
      if (another) onAnother(typed.classIds);
      else router.replace(`/student/${studentId}`);
    },
  };
  const amendment = {
    save: (typed) =>
      writeWithPhoto({ ...typed, before: student.photoUri }, (photoUri) =>
        runWrite(updateStudentDetails, student.id, { ...typed, photoUri }),
      ),
    async after({ result }) {
      await offerRepricing(result.repricings);
      showSnackbar(t('common.saved'));
      goBack();
    },
  };
  const form = useSchemaForm({
    schema: admissionSchema,
    initial,
    ...(student ? amendment : admission),
  });

  const { reset } = form;
  useEffect(() => {
    const recovered = takeRecoveredValues();
    if (recovered) reset(recovered, { keepDefaultValues: true });
  }, [reset]);

  const footer = (
    <HStack>
      {!student && (
        <AppButton
          kind="outline"
          title={t('admission.saveAndAdd')}
          disabled={form.saving}
          onPress={() => form.submit(true)}
        />
      )}
      <VStack grow>
        <SubmitButton form={form} />
      </VStack>
    </HStack>
  );
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={footer}>
      <ScrollBody>
        <PictureField form={form} studentId={student?.id} />
        <FormText form={form} name="name" label={t('student.name')} autoCapitalize="words" />
        <FormText
          form={form}
          name="fatherName"
          label={t('student.father')}
          autoCapitalize="words"
        />
        <HStack even>
          <PhoneField form={form} />
          <FormText
            form={form}
            name="rollNo"
            label={t('student.rollNo')}
            autoCapitalize="characters"
          />
        </HStack>
        <FeeFields form={form} classes={classes} admitting={!student} />
        <FormText form={form} name="notes" label={t('student.notes')} multiline />
      </ScrollBody>
    </PageFrame>
  );
}
