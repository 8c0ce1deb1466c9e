// A student's page: their account, and a tab each for fees, payments, attendance, results and history.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StudentAttendanceTab } from '@/components/attendance/StudentAttendanceTab.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { StudentResultsTab } from '@/components/exams/StudentResultsTab.jsx';
import { StudentFeesTab } from '@/components/fees/StudentFeesTab.jsx';
import { StudentHistoryTab } from '@/components/history/StudentHistoryTab.jsx';
import { PromiseButton } from '@/components/messages/PromiseButton.jsx';
import { StudentPaymentsTab } from '@/components/payments/StudentPaymentsTab.jsx';
import { FamilyRow } from '@/components/students/FamilyRow.jsx';
import { StudentMenu } from '@/components/students/StudentMenu.jsx';
import { StudentSummary } from '@/components/students/StudentSummary.jsx';
import { readStudentWithFamily } from '@/data/students/families.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { FigureText, HStack, PageFrame, UnderlinedTabs, openSheet } from '@/ui/index.js';

const TABS = {
  fees: StudentFeesTab,
  payments: StudentPaymentsTab,
  attendance: StudentAttendanceTab,
  results: StudentResultsTab,
  history: StudentHistoryTab,
};

export default function StudentDetailScreen() {
  const { t } = useLocale();
  const result = useRead(readStudentWithFamily, Number(useLocalSearchParams().id));
  return (
    <ReadPage result={result} title={t('student.one')}>
      {(records) => <StudentPage {...records} />}
    </ReadPage>
  );
}

function StudentPage({ student, family }) {
  const { t, joinDetails } = useLocale();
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
      onPress: () => openSheet(StudentMenu, { student }),
    },
  ];
  const header = (
    <>
      <StudentSummary student={student} />

      <UnderlinedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`student.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'fees' && <AccountLines student={student} family={family} />}
    </>
  );
  return (
    <PageFrame title={student.name} detail={joinDetails(...student.classNames)} actions={actions}>
      <Tab student={student} header={header} />
    </PageFrame>
  );
}

function AccountLines({ student, family }) {
  const { t, money } = useLocale();
  return (
    <>
      <HStack spread wrap>
        <FigureText
          label={t('status.advance')}
          value={money(student.credit)}
          tone={student.credit ? 'good' : 'secondary'}
        />
        <PromiseButton student={student} />
      </HStack>
      <FamilyRow family={family} />
    </>
  );
}
