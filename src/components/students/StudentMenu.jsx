// The less frequent things to do for a student.
import { useAction } from '@/components/common/actions.js';
import { startResultCard } from '@/components/exams/ResultCardSheet.jsx';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { updateNotSibling } from '@/data/students/families.js';
import { restoreStudent } from '@/data/students/leaving.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { ActionList, SheetFrame, closeSheet, openSheet, showSnackbar } from '@/ui/index.js';
import { DeleteStudentSheet } from './DeleteStudentSheet.jsx';
import { LeavingSheet } from './LeavingSheet.jsx';

export function StudentMenu({ student }) {
  const { t, balance } = useLocale();
  const [change] = useAction(async (done, job, ...args) => {
    await runWrite(job, student.id, ...args);
    closeSheet();
    showSnackbar(done);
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
          student.credit > 0 && {
            icon: 'return-down-back-outline',
            title: t('refund.give'),
            onPress: () => openSheet(RefundSheet, { student }),
          },
          student.notSibling && {
            icon: 'people-outline',
            title: t('family.putBack'),
            onPress: () => change(t('common.saved'), updateNotSibling, false),
          },
          left && {
            icon: 'person-add-outline',
            title: t('leaving.restore'),
            detail: t('leaving.restoreEffect'),
            onPress: () => change(t('leaving.restored'), restoreStudent),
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
