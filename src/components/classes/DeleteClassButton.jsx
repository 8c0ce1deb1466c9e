// The class form's Delete. A class that has students can only be made inactive.
import { router } from 'expo-router';
import { confirmDeletion, useAction } from '@/components/common/actions.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import { deleteClassGroup, readEnrolledIds, updateClassGroup } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runRead, runWrite } from '@/state/database.js';
import { DeleteButton, goBack, showSnackbar } from '@/ui/index.js';
import { offerInactive } from './classQuestions.jsx';

export function DeleteClassButton({ form, classGroup }) {
  const { t, isolate } = useLocale();

  /** Anything else that was typed stays in the form, unsaved. */
  async function makeInactive() {
    const { result } = await runWrite(updateClassGroup, classGroup.id, { active: false });
    form.resetField('active', { defaultValue: false });
    await offerRepricing(result);
    showSnackbar(t('classes.madeInactive'));
    if (!form.unsaved) goBack();
  }

  async function deleteAndLeave() {
    await runWrite(deleteClassGroup, classGroup.id);
    form.reset();
    router.dismissTo('/classes');
  }

  const [remove] = useAction(async () => {
    const { length: count } = await runRead(readEnrolledIds, classGroup.id);
    const question = {
      title: t('common.deleteNamed', { name: isolate(classGroup.name) }),
      body: t('classes.deleteEffect'),
    };
    if (count === 0) await confirmDeletion(question, deleteAndLeave);
    else if (await offerInactive(classGroup, count)) await makeInactive();
  });
  return <DeleteButton title={t('classes.delete')} onPress={remove} />;
}
