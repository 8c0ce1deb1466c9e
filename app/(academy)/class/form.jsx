// Opens a class, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { confirmDeletion, useAction } from '@/components/common/actions.js';
import {
  FormAmount,
  FormOptions,
  FormText,
  FormTime,
  SubmitButton,
  useFormField,
} from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import {
  createClassGroup,
  deleteClassGroup,
  readClassForm,
  readEnrolledIds,
  updateClassGroup,
} from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { classSchema } from '@/rules/classes.js';
import { WEEK } from '@/rules/days.js';
import { runRead, runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  DeleteButton,
  HStack,
  PageFrame,
  ScrollBody,
  SwitchRow,
  goBack,
  showDialog,
  showSnackbar,
} from '@/ui/index.js';

export default function ClassFormScreen() {
  const { t } = useLocale();
  const classId = Number(useLocalSearchParams().id) || null;
  const title = t(classId ? 'classes.edit' : 'classes.add');
  return (
    <ReadPage result={useRead(readClassForm, classId)} title={title}>
      {(initial) => <ClassFields title={title} classId={classId} initial={initial} />}
    </ReadPage>
  );
}

function ClassFields({ title, classId, initial }) {
  const { t, isolate } = useLocale();
  const form = useSchemaForm({
    schema: classSchema,
    initial,
    save: (typed) =>
      classId ? runWrite(updateClassGroup, classId, typed) : runWrite(createClassGroup, typed),
    async after(changes) {
      if (classId) await offerRepricing(changes.result);
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  const [active] = useFormField({ form, name: 'active' });

  const [remove] = useAction(async () => {
    const { length: count } = await runRead(readEnrolledIds, classId);
    if (count === 0) {
      await confirmDeletion(
        {
          title: t('common.deleteNamed', { name: isolate(initial.name) }),
          body: t('classes.deleteEffect'),
        },
        async () => {
          await runWrite(deleteClassGroup, classId);
          form.reset();
          router.dismissTo('/classes');
        },
      );
      return;
    }
    const choices = initial.active ? [{ title: t('classes.makeInactive'), value: true }] : [];
    if (
      await showDialog({
        title: t('classes.cannotDelete'),
        body: t('refused.classHasStudents', { count }),
        choices,
      })
    ) {
      active.onChange(false);
      await form.submit();
    }
  });

  const days = WEEK.map((value) => ({ value, label: t(`calendar.shortWeekdays.${value}`) }));
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <FormText form={form} name="name" label={t('classes.name')} autoCapitalize="words" />
        <FormAmount form={form} name="monthlyFee" label={t('classes.fee')} />
        <FormOptions several form={form} name="days" label={t('classes.days')} options={days} />
        <HStack even>
          <FormTime form={form} name="startTime" label={t('classes.starts')} />
          <FormTime form={form} name="endTime" label={t('classes.ends')} />
        </HStack>
        <SwitchRow label={t('classes.active')} detail={t('classes.activeHint')} {...active} />
        {classId ? <DeleteButton title={t('classes.delete')} onPress={remove} /> : null}
      </ScrollBody>
    </PageFrame>
  );
}
