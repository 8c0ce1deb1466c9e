// A student's page: their account, and a tab each for fees, payments, attendance, results and history.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PresenceTab } from '@/components/attendance/StudentAttendanceTab.jsx';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { MarksTab } from '@/components/exams/StudentResultsTab.jsx';
import { LedgerTab } from '@/components/fees/StudentFeesTab.jsx';
import { CorrectionsTab } from '@/components/history/StudentHistoryTab.jsx';
import { ReceiptsTab } from '@/components/payments/StudentPaymentsTab.jsx';
import { FamilyLine } from '@/components/students/FamilyRow.jsx';
import { StudentMenu } from '@/components/students/StudentMenu.jsx';
import { AccountCard } from '@/components/students/StudentSummary.jsx';
import { readStudentWithFamily } from '@/data/students/families.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { PageFrame, UnderlinedTabs, raiseSheet } from '@/ui/index.js';

const TABS = {
  fees: LedgerTab,
  payments: ReceiptsTab,
  attendance: PresenceTab,
  results: MarksTab,
  history: CorrectionsTab,
};

export default function StudentFile() {
  const { t } = useWords();
  const reading = useRead(readStudentWithFamily, Number(useLocalSearchParams().id));
  return (
    <PageWhenRead reading={reading} title={t('student.one')}>
      {(file) => <OpenFile {...file} />}
    </PageWhenRead>
  );
}

function OpenFile({ student, family }) {
  const { t, dotted } = useWords();
  const [tab, setTab] = useState('fees');
  const Tab = TABS[tab];
  const actions = [
    {
      icon: 'create-outline',
      label: t('student.edit'),
      onPress: () => router.push(`/student/form?id=${student.id}`),
    },
    {
      icon: 'ellipsis-vertical',
      label: t('common.moreActions'),
      onPress: () => raiseSheet(StudentMenu, { student }),
    },
  ];
  const header = (
    <>
      <AccountCard student={student} />
      <FamilyLine family={family} />
      <UnderlinedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`student.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <PageFrame title={student.name} detail={dotted(...student.classNames)} actions={actions}>
      <Tab student={student} header={header} />
    </PageFrame>
  );
}
