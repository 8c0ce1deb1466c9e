// The less frequent things to do for a teacher.
import { router } from 'expo-router';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import { deleteTeacher, markTeacherLeft } from '@/data/teachers/teachers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { leftFrom, teacherLeavingSchema } from '@/rules/teachers.js';
import { runWrite } from '@/state/database.js';
import { ActionList, SheetFrame, closeSheet, goBack, openSheet, showDialog } from '@/ui/index.js';
import { TermsStartField } from './termsFields.jsx';

export function TeacherMenu({ teacher }) {
  const { t, isolate } = useLocale();
  const hasLeft = Boolean(leftFrom(teacher));
  const markLeft = () => openSheet(TeacherLeavingSheet, { teacher });

  function restore() {
    closeSheet();
    router.push(`/teachers/form?id=${teacher.id}`);
  }

  async function explainKept() {
    const choices = hasLeft ? [] : [{ title: t('teachers.markLeft'), value: true }];
    const wording = { title: t('teachers.cannotDelete'), body: t('refused.teacherHasPayouts') };
    if (await showDialog({ ...wording, choices })) markLeft();
  }

  function remove() {
    const title = t('common.deleteNamed', { name: isolate(teacher.name) });
    return confirmDeletion({ title, body: t('teachers.deleteEffect') }, async () => {
      await runWrite(deleteTeacher, teacher.id);
      closeSheet();
      goBack();
    });
  }

  return (
    <SheetFrame title={teacher.name}>
      <ActionList
        actions={[
          hasLeft
            ? { icon: 'person-add-outline', title: t('teachers.restore'), onPress: restore }
            : { icon: 'exit-outline', title: t('teachers.markLeft'), onPress: markLeft },
          {
            icon: 'trash-outline',
            tone: 'bad',
            title: t('teachers.delete'),
            onPress: teacher.paid > 0 ? explainKept : remove,
          },
        ]}
      />
    </SheetFrame>
  );
}

function TeacherLeavingSheet({ teacher }) {
  const { t } = useLocale();
  return (
    <FormSheet
      title={t('teachers.markLeft')}
      detail={teacher.name}
      schema={teacherLeavingSchema}
      initial={{ start: 'nextMonth' }}
      save={(typed) => runWrite(markTeacherLeft, teacher.id, typed)}
    >
      {(form) => (
        <TermsStartField
          form={form}
          label={t('teachers.stopsFrom')}
          hint={t('teachers.leavingEffect')}
        />
      )}
    </FormSheet>
  );
}
