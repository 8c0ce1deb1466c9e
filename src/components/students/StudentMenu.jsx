// The less frequent things to do for a student.
import { useAction } from '@/components/common/actions.js';
import { startResultCard } from '@/components/exams/ResultCardSheet.jsx';
import { FamilyLanguageSheet } from '@/components/messages/FamilyLanguageSheet.jsx';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { updateNotSibling } from '@/data/students/families.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { ActionList, SheetFrame, closeSheet, openSheet, showSnackbar } from '@/ui/index.js';
import { DeleteStudentSheet } from './DeleteStudentSheet.jsx';
import { LeavingSheet } from './LeavingSheet.jsx';
import { RestoreStudentSheet } from './RestoreStudentSheet.jsx';

export function StudentMenu({ student }) {
  const { t, balance } = useLocale();
  const [countAsSibling] = useAction(async () => {
    await runWrite(updateNotSibling, student.id, false);
    closeSheet();
    showSnackbar(t('common.saved'));
  });
  const left = student.status === 'left';
  return (
    <SheetFrame title={student.name} detail={balance(student)}>
      <ActionList
        actions={[
          {
            icon: 'ribbon-outline',
            title: t('resultCards.share'),
            onPress: () => startResultCard(student),
          },
          {
            icon: 'language-outline',
            title: t('templates.language'),
            onPress: () => openSheet(FamilyLanguageSheet, { student }),
          },
          student.credit > 0 && {
            icon: 'return-down-back-outline',
            title: t('refund.give'),
            onPress: () => openSheet(RefundSheet, { student }),
          },
          student.notSibling && {
            icon: 'people-outline',
            title: t('family.putBack'),
            onPress: countAsSibling,
          },
          left && {
            icon: 'person-add-outline',
            title: t('leaving.restore'),

            onPress: () => openSheet(RestoreStudentSheet, { student }),
          },
          !left && {
            icon: 'exit-outline',
            title: t('leaving.mark'),
            onPress: () => openSheet(LeavingSheet, { students: [student] }),
          },
          {
            icon: 'trash-outline',
            tone: 'bad',
            title: t('deleteStudent.title'),
            onPress: () => openSheet(DeleteStudentSheet, { student }),
          },
        ]}
      />
    </SheetFrame>
  );
}
