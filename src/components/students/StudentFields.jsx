// The student form's fields: what every admission needs first, and the rarest on a tap.
import { useEffect, useState } from 'react';
import {
  FormAmount,
  FormDay,
  FormNumber,
  FormText,
  memoFields,
} from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import { takeRecoveredValues } from '@/state/studentPhotos.js';
import { AppIcon, HStack, ListGroup, ListItem, ScrollBody } from '@/ui/index.js';
import { FeeFields } from './FeeFields.jsx';
import { PhoneField } from './PhoneField.jsx';
import { PictureField } from './PictureField.jsx';

/** There is no `studentId` while a student is being admitted. */
export const StudentFields = memoFields(function StudentFields({ form, classes, studentId }) {
  const { t } = useLocale();
  const admitting = !studentId;
  const [recovered] = useState(takeRecoveredValues);
  const [showsAll, setShowsAll] = useState(Boolean(studentId || recovered));

  const { reset, getValues } = form;
  useEffect(() => {
    if (recovered) reset({ ...getValues(), ...recovered }, { keepDefaultValues: true });
  }, [recovered, reset, getValues]);

  return (
    <ScrollBody>
      <FormText
        form={form}
        name="name"
        label={t('student.name')}
        autoCapitalize="words"
        autoFocus={admitting}
      />
      <PhoneField form={form} name="phone" label={t('student.phone')} />
      <FeeFields form={form} classes={classes} admitting={admitting} />
      <HStack even>
        <FormText
          form={form}
          name="fatherName"
          label={t('student.father')}
          autoCapitalize="words"
        />
        <FormText
          form={form}
          name="rollNo"
          label={t('student.rollNo')}
          autoCapitalize="characters"
          selectTextOnFocus
        />
      </HStack>
      <HStack even>
        <FormDay anyDay form={form} name="joinDate" label={t('student.joinDate')} />
        {admitting && <FormAmount form={form} name="admissionFee" label={t('admission.fee')} />}
      </HStack>
      {showsAll ? (
        <RarerFields form={form} studentId={studentId} />
      ) : (
        <ListGroup>
          <ListItem
            title={t('student.more')}
            detail={t('student.moreHint')}
            trail={<AppIcon name="chevron-down" size={18} />}
            onPress={() => setShowsAll(true)}
          />
        </ListGroup>
      )}
    </ScrollBody>
  );
});

function RarerFields({ form, studentId }) {
  const { t } = useLocale();
  const { feeDay } = useAcademy();
  return (
    <>
      <HStack even>
        <PhoneField form={form} name="phone2" label={t('student.phone2')} />
        <FormNumber
          form={form}
          name="feeDay"
          label={t('student.feeDay')}
          placeholder={t('student.usualFeeDay', { day: feeDay })}
          selectTextOnFocus
        />
      </HStack>
      <FormText form={form} name="notes" label={t('student.notes')} multiline />
      <PictureField form={form} studentId={studentId} />
    </>
  );
}
