// The class form. There is no `classGroup` for a new one.
import { FormSwitch } from '@/components/common/FormSwitch.jsx';
import {
  FormAmount,
  FormOptions,
  FormText,
  FormTime,
  SubmitButton,
} from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import { createClassGroup, updateClassGroup } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { NEW_CLASS, classFormValues, classSchema } from '@/rules/classes.js';
import { WEEK } from '@/rules/days.js';
import { runWrite } from '@/state/database.js';
import { HStack, PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';
import { DeleteClassButton } from './DeleteClassButton.jsx';
import { KeepOldFee } from './KeepOldFee.jsx';
import { confirmClassBilling } from './classQuestions.jsx';

export function ClassGroupForm({ title, classGroup }) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema: classSchema,
    initial: classGroup ? { ...classFormValues(classGroup), keepOldFee: false } : NEW_CLASS,
    async save(typed) {
      if (!classGroup) return runWrite(createClassGroup, typed);
      if (!(await confirmClassBilling(classGroup.id, typed))) return NOT_SAVED;
      return runWrite(updateClassGroup, classGroup.id, typed);
    },
    async after(changes) {
      if (classGroup) await offerRepricing(changes.result);
      showSnackbar(t('common.saved'));
      goBack();
    },
  });

  const days = WEEK.map((value) => ({ value, label: t(`calendar.shortWeekdays.${value}`) }));
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <FormText
          form={form}
          name="name"
          label={t('classes.name')}
          autoCapitalize="words"
          autoFocus={!classGroup}
        />
        <FormAmount
          form={form}
          name="monthlyFee"
          label={t('classes.fee')}
          hint={!classGroup?.monthlyFee && t('classes.feeHint')}
        />
        {classGroup?.headcount > 0 && <KeepOldFee form={form} classGroup={classGroup} />}
        <FormOptions several form={form} name="days" label={t('classes.days')} options={days} />
        <HStack even>
          <FormTime form={form} name="startTime" label={t('classes.starts')} />
          <FormTime form={form} name="endTime" label={t('classes.ends')} />
        </HStack>
        <FormSwitch
          form={form}
          name="active"
          label={t('classes.active')}
          detail={t('classes.activeHint')}
        />
        {classGroup && <DeleteClassButton form={form} classGroup={classGroup} />}
      </ScrollBody>
    </PageFrame>
  );
}
