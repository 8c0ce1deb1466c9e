// A student's page: their account, and a tab each for fees, payments, attendance, results and history.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { readStudentWithFamily } from '../../../src/data/families.js';
import { AccountCard } from '../../../src/parts/student/AccountCard.jsx';
import { CorrectionsTab } from '../../../src/parts/student/CorrectionsTab.jsx';
import { FamilyLine } from '../../../src/parts/student/FamilyLine.jsx';
import { LedgerTab } from '../../../src/parts/student/LedgerTab.jsx';
import { MarksTab } from '../../../src/parts/student/MarksTab.jsx';
import { PresenceTab } from '../../../src/parts/student/PresenceTab.jsx';
import { ReceiptsTab } from '../../../src/parts/student/ReceiptsTab.jsx';
import { StudentMenu } from '../../../src/parts/student/StudentMenu.jsx';
import { PageWhenRead } from '../../../src/parts/WhenRead.jsx';
import { useRead } from '../../../src/state/useRead.js';
import { useWords } from '../../../src/state/useWords.js';
import { PageFrame, UnderlinedTabs, raiseSheet } from '../../../src/ui/index.js';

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
