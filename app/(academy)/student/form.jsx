// Admits a student, or with `id` changes one.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { EditStudentForm } from '@/components/students/EditStudentForm.jsx';
import { NewStudentForm } from '@/components/students/NewStudentForm.jsx';
import { readStudentForm } from '@/data/students/students.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';

export default function StudentFormScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  // Each "Save and add another" starts a new form, with the classes last chosen.
  const [next, setNext] = useState({ turn: 0, classIds: [Number(classId)] });
  const onAnother = (classIds) => setNext({ turn: next.turn + 1, classIds });
  return (
    <ReadPage
      result={useRead(readStudentForm, id ? Number(id) : null)}
      title={t(id ? 'student.edit' : 'students.add')}
    >
      {({ student, classes }) =>
        student ? (
          <EditStudentForm student={student} classes={classes} />
        ) : (
          <NewStudentForm
            key={next.turn}
            classes={classes}
            classIds={next.classIds}
            onAnother={onAnother}
          />
        )
      }
    </ReadPage>
  );
}
