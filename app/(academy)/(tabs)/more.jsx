// More: the jobs that are not done every day.
import { router } from 'expo-router';
import { openPaywall } from '@/components/pro/paywall.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePro } from '@/state/pro.js';
import { ListGroup, ListItem, PageFrame, ScrollBody, StatusTag } from '@/ui/index.js';

// The jobs needed most often come first.
const GROUPS = [
  [
    { name: 'tests', route: '/tests', icon: 'school-outline' },
    { name: 'reminders', route: '/reminders', icon: 'chatbubbles-outline', needsPro: true },
    { name: 'notice', route: '/notice', icon: 'megaphone-outline' },
    { name: 'duesList', route: '/dues-list', icon: 'list-outline' },
  ],
  [
    { name: 'expenses', route: '/expenses', icon: 'receipt-outline' },
    { name: 'teachers', route: '/teachers', icon: 'easel-outline' },
    { name: 'reports', route: '/reports', icon: 'bar-chart-outline', needsPro: true },
    { name: 'history', route: '/history', icon: 'time-outline' },
  ],
  [
    { name: 'templates', route: '/templates', icon: 'chatbox-ellipses-outline' },
    { name: 'settings', route: '/settings', icon: 'settings-outline' },
  ],
];

export default function MoreScreen() {
  const { t } = useLocale();
  const pro = usePro();
  return (
    <PageFrame tab title={t('tabs.more')}>
      <ScrollBody>
        {GROUPS.map((jobs) => (
          <ListGroup key={jobs[0].name}>
            {jobs.map(({ name, route, icon, needsPro }) => (
              <ListItem
                key={name}
                icon={icon}
                title={t(`more.${name}`)}
                trail={
                  needsPro && !pro ? <StatusTag tone="warn">{t('pro.tag')}</StatusTag> : undefined
                }
                onPress={() => router.push(route)}
              />
            ))}
          </ListGroup>
        ))}
        {!pro && (
          <ListGroup>
            <ListItem icon="star-outline" title={t('pro.get')} onPress={openPaywall} />
          </ListGroup>
        )}
      </ScrollBody>
    </PageFrame>
  );
}
