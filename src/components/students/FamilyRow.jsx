// The student's siblings and what the family owes, with a sheet to visit or take out each one.
import { useAction } from '@/components/common/actions.js';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { updateNotSibling } from '@/data/students/families.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { runWrite } from '@/state/database.js';
import {
  AppButton,
  ListGroup,
  ListItem,
  SheetFrame,
  VStack,
  closeSheet,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';
import { StudentListItem, goToStudent } from './StudentListItem.jsx';

function familyOwes(family, { t, money }) {
  const owes = sumBy(family, (sibling) => sibling.owes);
  return owes ? t('family.owes', { amount: money(owes) }) : t('family.owesNothing');
}

export function FamilyRow({ family }) {
  const locale = useLocale();
  if (family.length < 2) return null;
  return (
    <ListGroup>
      <ListItem
        icon="people-outline"
        title={familyOwes(family, locale)}
        detail={locale.t('family.with', {
          names: locale.list(family.slice(1).map(({ name }) => name)),
        })}
        onPress={() => openSheet(FamilySheet, { family })}
      />
    </ListGroup>
  );
}

function FamilySheet({ family }) {
  const locale = useLocale();
  const { t } = locale;
  const remind = useReminderButton(family);
  const [takeOut] = useAction(async (sibling) => {
    await runWrite(updateNotSibling, sibling.id, true);
    closeSheet();
    showSnackbar(t('family.takenOut', { name: locale.isolate(sibling.name) }));
  });

  function goToSibling(sibling) {
    closeSheet();
    if (sibling !== family[0]) goToStudent(sibling.id);
  }

  return (
    <SheetFrame
      title={familyOwes(family, locale)}
      detail={t('family.why')}
      footer={<AppButton {...remind} title={t('messages.remindFamily')} />}
    >
      {family.map((sibling) => (
        <ListGroup key={sibling.id}>
          <StudentListItem student={sibling} onPress={() => goToSibling(sibling)} />
          <VStack align="end">
            <AppButton
              kind="quiet"
              title={t('family.notSibling')}
              label={`${t('family.notSibling')}: ${sibling.name}`}
              onPress={() => takeOut(sibling)}
            />
          </VStack>
        </ListGroup>
      ))}
    </SheetFrame>
  );
}
