// Adds a teacher, or with `id` changes their name and terms.
import { useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { FormAmount, FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { SharesField, TermsStartField } from '@/components/teachers/termsFields.jsx';
import { createTeacher, readTeacherForm, updateTeacher } from '@/data/teachers/teachers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { teacherFormSchema } from '@/rules/teachers.js';
import { runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';

export default function TeacherFormScreen() {
  const teacherId = Number(useLocalSearchParams().id) || null;
  const title = useLocale().t(teacherId ? 'teachers.edit' : 'teachers.add');
  return (
    <ReadPage result={useRead(readTeacherForm, teacherId)} title={title}>
      {(data) => <TeacherForm title={title} teacherId={teacherId} {...data} />}
    </ReadPage>
  );
}

function TeacherForm({ title, teacherId, initial, classes }) {
  const { t } = useLocale();
  const hasClasses = classes.length > 0;
  const form = useSchemaForm({
    schema: teacherFormSchema,
    initial,
    save: (typed) =>
      teacherId ? runWrite(updateTeacher, teacherId, typed) : runWrite(createTeacher, typed),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <FormText
          form={form}
          name="name"
          label={t('teachers.name')}
          autoCapitalize="words"
          autoFocus={!teacherId}
        />
        <FormAmount
          form={form}
          name="salary"
          label={t('teachers.salary')}
          hint={hasClasses && t('teachers.salaryHint')}
        />
        {hasClasses && <SharesField form={form} classes={classes} />}
        <TermsStartField form={form} label={t('teachers.startsFrom')} />
      </ScrollBody>
    </PageFrame>
  );
}
