// Admits a student, or with `id` changes one.
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { BoundText, SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useEntryForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import { offerPro } from '@/components/pro/paywall.js';
import { FeeFields, askFirstMonth } from '@/components/students/FeeFields.jsx';
import { PhoneField } from '@/components/students/PhoneField.jsx';
import { PictureField } from '@/components/students/PictureField.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { readStudent } from '@/data/students/studentList.js';
import { admitStudent, amendStudent, readPlacesLeft } from '@/data/students/students.js';
import { NEUTRAL_CARTOONS, admissionEntry, studentAsTyped } from '@/rules/students.js';
import { readBooks, useToday, writeBooks } from '@/state/database.js';
import { takeRecoveredValues, writeWithPhoto } from '@/state/studentPhotos.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, Down, PageFrame, PushButton, Scrolling, flash, leavePage } from '@/ui/index.js';

async function readForForm(db, studentId) {
  return {
    classes: await readClasses(db),
    student: studentId && (await readStudent(db, studentId)),
  };
}

export default function AdmissionPage() {
  const { t } = useWords();
  const { id, classId } = useLocalSearchParams();
  // Each "Save and add another" starts a new form, with the classes last chosen.
  const [next, setNext] = useState({ turn: 0, classIds: [Number(classId)] });
  const title = t(id ? 'student.edit' : 'students.add');
  return (
    <PageWhenRead reading={useRead(readForForm, id ? Number(id) : null)} title={title}>
      {(records) => (
        <AdmissionFields
          key={next.turn}
          title={title}
          classIds={next.classIds}
          onAnother={(classIds) => setNext({ turn: next.turn + 1, classIds })}
          {...records}
        />
      )}
    </PageWhenRead>
  );
}

function newcomer(classes, classIds, today) {
  const active = classes.filter((group) => group.active).map(({ id }) => id);
  return {
    name: '',
    classIds: active.filter((id) => classIds.includes(id)),
    discountType: 'none',
    joinDate: today,
    photoUri: null,
    avatarIndex: Math.floor(Math.random() * NEUTRAL_CARTOONS),
  };
}

function AdmissionFields({ title, student, classes, classIds, onAnother }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const [initial] = useState(() => ({
    ...studentAsTyped(student ?? newcomer(classes, classIds, today)),
    admissionFee: '',
    picture: null,
  }));

  const admission = {
    async save(typed) {
      if ((await readBooks(readPlacesLeft)) === 0) {
        offerPro('students');
        return NOT_SAVED;
      }
      const billFrom = await askFirstMonth(typed, classes, today, words);
      if (!billFrom) return NOT_SAVED;
      const charge = typed.admissionFee.trim()
        ? { name: t('charge.admission'), amount: typed.admissionFee }
        : null;
      return writeWithPhoto(typed, (photoUri) =>
        writeBooks(admitStudent, { ...typed, photoUri, billFrom }, charge),
      );
    },
    after(studentId, typed, another) {
      flash(t('admission.added', { name: words.own(typed.name) }));
      if (another) onAnother(typed.classIds);
      else router.replace(`/student/${studentId}`);
    },
  };
  const amendment = {
    save: (typed) =>
      writeWithPhoto({ ...typed, before: student.photoUri }, (photoUri) =>
        writeBooks(amendStudent, student.id, { ...typed, photoUri }),
      ),
    async after(repricings) {
      await offerRepricing(repricings);
      flash(t('common.saved'));
      leavePage();
    },
  };
  const form = useEntryForm({
    schema: admissionEntry,
    initial,
    ...(student ? amendment : admission),
  });

  const { reset } = form;
  useEffect(() => {
    const recovered = takeRecoveredValues();
    if (recovered) reset(recovered, { keepDefaultValues: true });
  }, [reset]);

  const footer = (
    <Across>
      {!student && (
        <PushButton
          kind="outline"
          title={t('admission.saveAndAdd')}
          disabled={form.saving}
          onPress={() => form.submit(true)}
        />
      )}
      <Down grow>
        <SubmitButton form={form} />
      </Down>
    </Across>
  );
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={footer}>
      <Scrolling>
        <PictureField form={form} studentId={student?.id} />
        <BoundText form={form} name="name" label={t('student.name')} autoCapitalize="words" />
        <BoundText
          form={form}
          name="fatherName"
          label={t('student.father')}
          autoCapitalize="words"
        />
        <Across even>
          <PhoneField form={form} />
          <BoundText
            form={form}
            name="rollNo"
            label={t('student.rollNo')}
            autoCapitalize="characters"
          />
        </Across>
        <FeeFields form={form} classes={classes} admitting={!student} />
        <BoundText form={form} name="notes" label={t('student.notes')} multiline />
      </Scrolling>
    </PageFrame>
  );
}
