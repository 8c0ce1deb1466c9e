// A teacher's own page: what they earned each month, what was paid out and what remains.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { EarningsTab } from '@/components/teachers/EarningsTab.jsx';
import { PayoutSheet } from '@/components/teachers/PayoutSheet.jsx';
import { PayoutsTab } from '@/components/teachers/PayoutsTab.jsx';
import { TeacherMenu } from '@/components/teachers/TeacherMenu.jsx';
import { TeacherSummary } from '@/components/teachers/TeacherSummary.jsx';
import { readTeacherAccount } from '@/data/teachers/accounts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { leftFrom } from '@/rules/teachers.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, PageFrame, UnderlinedTabs, openSheet } from '@/ui/index.js';

const TABS = { earned: EarningsTab, paidOut: PayoutsTab };

export default function TeacherScreen() {
  const { t } = useLocale();
  return (
    <ReadPage
      result={useRead(readTeacherAccount, Number(useLocalSearchParams().id))}
      title={t('teachers.one')}
    >
      {(teacher) => <TeacherPage teacher={teacher} />}
    </ReadPage>
  );
}

function TeacherPage({ teacher }) {
  const { t } = useLocale();
  const [tab, setTab] = useState('earned');
  const Tab = TABS[tab];
  const edit = {
    icon: 'create-outline',
    label: t('teachers.edit'),
    onPress: () => router.push(`/teachers/form?id=${teacher.id}`),
  };
  const menu = {
    icon: 'ellipsis-vertical',
    label: t('common.moreActions'),
    onPress: () => openSheet(TeacherMenu, { teacher }),
  };
  return (
    <PageFrame
      title={teacher.name}
      actions={leftFrom(teacher) ? [menu] : [edit, menu]}
      footer={
        <AppButton
          icon="cash-outline"
          title={t('teachers.pay')}
          onPress={() => openSheet(PayoutSheet, { teacher })}
        />
      }
    >
      <Tab
        teacher={teacher}
        header={
          <>
            <TeacherSummary teacher={teacher} />
            <UnderlinedTabs
              options={Object.keys(TABS).map((value) => ({ value, label: t(`teachers.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
      />
    </PageFrame>
  );
}
