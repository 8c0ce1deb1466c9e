// The less frequent things to do for a student.
import { useAttempt } from '@/components/common/actions.js';
import { startResultCard } from '@/components/exams/ResultCardSheet.jsx';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { setNotSibling } from '@/data/students/families.js';
import { bringBack } from '@/data/students/leaving.js';
import { writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { ActionList, SheetFrame, flash, lowerSheet, raiseSheet } from '@/ui/index.js';
import { ErasureSheet } from './DeleteStudentSheet.jsx';
import { LeavingSheet } from './LeavingSheet.jsx';

export function StudentMenu({ student }) {
  const { t, balance } = useWords();
  const [change] = useAttempt(async (done, job, ...args) => {
    await writeBooks(job, student.id, ...args);
    lowerSheet();
    flash(done);
  });
  const left = student.status === 'left';
  return (
    <SheetFrame title={student.name} detail={balance(student)}>
      <ActionList
        actions={[
          {
            icon: 'ribbon-outline',
            title: t('cards.share'),
            onPress: () => startResultCard(student),
          },
          student.credit > 0 && {
            icon: 'return-down-back-outline',
            title: t('refund.give'),
            onPress: () => raiseSheet(RefundSheet, { student }),
          },
          student.notSibling && {
            icon: 'people-outline',
            title: t('family.putBack'),
            onPress: () => change(t('common.saved'), setNotSibling, false),
          },
          left && {
            icon: 'person-add-outline',
            title: t('leaving.restore'),
            detail: t('leaving.restoreEffect'),
            onPress: () => change(t('leaving.restored'), bringBack),
          },
          !left && {
            icon: 'exit-outline',
            title: t('leaving.mark'),
            onPress: () => raiseSheet(LeavingSheet, { students: [student] }),
          },
          {
            icon: 'trash-outline',
            tone: 'bad',
            title: t('erasure.erase'),
            onPress: () => raiseSheet(ErasureSheet, { student }),
          },
        ]}
      />
    </SheetFrame>
  );
}
