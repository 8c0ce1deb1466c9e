// What can be done to a saved register: move it to another day, or delete it.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { confirmWithUndo, useAction } from '@/components/common/actions.js';
import { FormDay } from '@/components/common/formFields.jsx';
import { deleteRegister, moveRegister, restoreRegister } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { registerMoveSchema } from '@/rules/attendance.js';
import { runWrite, useToday } from '@/state/database.js';
import { renameDraft } from '@/state/drafts.js';
import { registerDraftName } from '@/state/sheetDrafts.js';
import { ActionList, SheetFrame, closeSheet, goBack, openSheet } from '@/ui/index.js';

export function RegisterMenu(register) {
  const { classGroup, date, draft } = register;
  const { t, longDay } = useLocale();
  const [remove] = useAction(async () => {
    const marks = await runWrite(deleteRegister, classGroup.id, date);
    await draft.discard();
    closeSheet();
    goBack();
    confirmWithUndo(t('attendance.deleted'), () =>
      runWrite(restoreRegister, classGroup.id, date, marks),
    );
  });
  return (
    <SheetFrame title={classGroup.name} detail={longDay(date)}>
      <ActionList
        actions={[
          {
            icon: 'calendar-outline',
            title: t('attendance.move'),
            onPress: () => openSheet(MoveRegisterSheet, register),
          },
          { icon: 'trash-outline', tone: 'bad', title: t('attendance.delete'), onPress: remove },
        ]}
      />
    </SheetFrame>
  );
}

/** Changes that are not saved yet go with the register. */
async function moveWithDraft(classGroup, from, to) {
  await runWrite(moveRegister, classGroup.id, from, { date: to });
  await renameDraft(registerDraftName(classGroup, from), registerDraftName(classGroup, to));
}

function MoveRegisterSheet({ classGroup, date, onMoved }) {
  const { t, longDay, dayAndMonth, joinDetails } = useLocale();
  function confirm({ date: to }) {
    onMoved(to);
    confirmWithUndo(t('attendance.moved', { day: dayAndMonth(to) }), async () => {
      await moveWithDraft(classGroup, to, date);
      onMoved(date);
    });
  }
  return (
    <FormSheet
      title={t('attendance.move')}
      detail={joinDetails(classGroup.name, longDay(date))}
      schema={registerMoveSchema(useToday())}
      initial={{ date }}
      save={(typed) => moveWithDraft(classGroup, date, typed.date)}
      onSaved={confirm}
      button={{ title: t('attendance.moveButton') }}
    >
      {(form) => <FormDay form={form} label={t('attendance.rightDay')} />}
    </FormSheet>
  );
}
