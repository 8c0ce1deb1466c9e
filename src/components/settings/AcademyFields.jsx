// The fields that Onboarding asks for, and that Settings lets the owner change.
import { useWatch } from 'react-hook-form';
import { FormSwitch } from '@/components/common/FormSwitch.jsx';
import {
  FormNumber,
  FormOptions,
  FormText,
  useFormField,
} from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { usualCurrency } from '@/rules/countries.js';
import { PHONE_COUNTRIES } from '@/rules/phones.js';
import { FieldFrame, HStack, PickerField, Separator, Surface } from '@/ui/index.js';

export function OwnerKindField({ form }) {
  const { t } = useLocale();
  function choose(tutoring) {
    // A tutor is not asked for the fee day, so it must not be left wrong.
    if (tutoring) form.resetField('feeDay');
    form.setValue('tutoring', tutoring);
  }
  const options = [
    { value: false, label: t('onboarding.academy') },
    { value: true, label: t('onboarding.tutor') },
  ];
  return (
    <FormOptions
      form={form}
      name="tutoring"
      label={t('onboarding.kind')}
      options={options}
      onChange={choose}
    />
  );
}

export function AcademyFields({ form, firstRun }) {
  const { t } = useLocale();
  const tutoring = useWatch({ control: form.control, name: 'tutoring' });
  const ownFeeDays = firstRun && tutoring;
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t(tutoring ? 'academy.tutorName' : 'academy.name')}
        autoCapitalize="words"
      />
      <HStack even>
        <CountryField form={form} setsCurrency={firstRun} />
        <FormText form={form} name="currency" label={t('academy.currency')} />
      </HStack>
      <FieldFrame hint={t(ownFeeDays ? 'academy.tutorGraceHint' : 'academy.graceHint')}>
        <HStack even>
          {!ownFeeDays && <FormNumber form={form} name="feeDay" label={t('academy.feeDay')} />}
          <FormNumber form={form} name="graceDays" label={t('academy.graceDays')} />
        </HStack>
      </FieldFrame>
    </>
  );
}

/** With `setsCurrency`, the currency follows the country until the owner types their own. */
function CountryField({ form, setsCurrency }) {
  const { t } = useLocale();
  const [field] = useFormField({ form, name: 'country', label: t('academy.country') });
  function choose(country) {
    if (setsCurrency && form.getValues('currency') === usualCurrency(field.value))
      form.setValue('currency', usualCurrency(country));
    field.onChange(country);
  }
  const options = PHONE_COUNTRIES.map((value) => ({
    value,
    label: t(`academy.countries.${value}`),
  }));
  return <PickerField {...field} options={options} onChange={choose} />;
}

export function TutoringSwitches({ form }) {
  const { t } = useLocale();
  function changeOver(tutoring) {
    for (const name of ['tutoring', 'feeDayFromJoining'])
      form.setValue(name, tutoring, { shouldDirty: true });
  }
  return (
    <Surface>
      <FormSwitch
        form={form}
        name="tutoring"
        label={t('academy.tutoring')}
        detail={t('academy.tutoringHint')}
        onChange={changeOver}
      />
      <Separator />
      <FormSwitch
        form={form}
        name="feeDayFromJoining"
        label={t('academy.feeDayFromJoining')}
        detail={t('academy.feeDayFromJoiningHint')}
      />
    </Surface>
  );
}
