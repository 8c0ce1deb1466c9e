// The student's siblings and what the family owes, with a sheet to visit or take out each one.
import { useAttempt } from '@/components/common/actions.js';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { setNotSibling } from '@/data/students/families.js';
import { sumOf } from '@/lib/lists.js';
import { writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import {
  Down,
  ListLine,
  PushButton,
  Ruled,
  SheetFrame,
  flash,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';
import { StudentLine, visitStudent } from './StudentListItem.jsx';

function familyOwes(family, { t, money }) {
  const owes = sumOf(family, (child) => child.owes);
  return owes ? t('family.owes', { amount: money(owes) }) : t('family.owesNothing');
}

export function FamilyLine({ family }) {
  const words = useWords();
  if (family.length < 2) return null;
  return (
    <Ruled>
      <ListLine
        icon="people-outline"
        title={familyOwes(family, words)}
        detail={words.t('family.with', {
          names: words.list(family.slice(1).map(({ name }) => name)),
        })}
        onPress={() => raiseSheet(FamilySheet, { family })}
      />
    </Ruled>
  );
}

function FamilySheet({ family }) {
  const words = useWords();
  const { t } = words;
  const remind = useReminderButton(family);
  const [takeOut] = useAttempt(async (child) => {
    await writeBooks(setNotSibling, child.id, true);
    lowerSheet();
    flash(t('family.takenOut', { name: words.own(child.name) }));
  });

  function visitChild(child) {
    lowerSheet();
    if (child !== family[0]) visitStudent(child.id);
  }

  return (
    <SheetFrame
      title={familyOwes(family, words)}
      detail={t('family.why')}
      footer={<PushButton {...remind} title={t('messages.remindFamily')} />}
    >
      {family.map((child) => (
        <Ruled key={child.id}>
          <StudentLine student={child} onPress={() => visitChild(child)} />
          <Down align="end">
            <PushButton
              kind="quiet"
              title={t('family.notSibling')}
              label={`${t('family.notSibling')}: ${child.name}`}
              onPress={() => takeOut(child)}
            />
          </Down>
        </Ruled>
      ))}
    </SheetFrame>
  );
}
