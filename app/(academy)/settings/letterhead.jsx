// The letterhead of every document: a logo, the address, the phone and a line for the foot.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAction } from '@/components/common/actions.js';
import { FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { LetterheadPreview } from '@/components/settings/LetterheadPreview.jsx';
import { saveLetterhead } from '@/data/settings/letterhead.js';
import { pickLogo } from '@/device/logo.js';
import { useLocale } from '@/i18n/useLocale.js';
import { letterheadSchema } from '@/rules/letterhead.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { logAppError } from '@/state/errorLog.js';
import { writeWithPhoto } from '@/state/studentPhotos.js';
import {
  AppButton,
  FieldFrame,
  HStack,
  PageFrame,
  ScrollBody,
  goBack,
  showSnackbar,
} from '@/ui/index.js';

export default function LetterheadScreen() {
  const { t } = useLocale();
  const { logoUri, address, phone, footLine } = useAcademy();
  const form = useSchemaForm({
    schema: letterheadSchema,
    initial: {
      picture: null,
      logoUri,
      address: address ?? '',
      phone: phone ?? '',
      footLine: footLine ?? '',
    },
    save: ({ picture, ...typed }) =>
      writeWithPhoto(
        { picture, photoUri: typed.logoUri, before: logoUri, extension: 'png' },
        (name) => runWrite(saveLetterhead, { ...typed, logoUri: name }),
      ),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  return (
    <PageFrame
      title={t('letterhead.title')}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} />}
    >
      <ScrollBody>
        <LetterheadPreview form={form} />
        <LogoField form={form} />
        <FormText form={form} name="address" label={t('letterhead.address')} />
        <FormText form={form} name="phone" label={t('student.phone')} digits inputMode="tel" />
        <FormText
          form={form}
          name="footLine"
          label={t('letterhead.footLine')}
          hint={t('letterhead.footLineHint')}
        />
      </ScrollBody>
    </PageFrame>
  );
}

function LogoField({ form }) {
  const { t, errorText } = useLocale();
  const [refusal, setRefusal] = useState(null);
  const hasLogo = useWatch({ control: form.control, name: ['picture', 'logoUri'] }).some(Boolean);

  function setLogo(picture) {
    setRefusal(null);
    form.setValue('picture', picture, { shouldDirty: true });
    form.setValue('logoUri', null, { shouldDirty: true });
  }
  const [choose, busy] = useAction(async () => {
    try {
      const picture = await pickLogo();
      if (picture) setLogo(picture);
    } catch (error) {
      logAppError(error);
      setRefusal(error);
    }
  });

  return (
    <FieldFrame error={refusal && errorText(refusal)}>
      <HStack even>
        <AppButton
          kind="outline"
          icon={!hasLogo && 'image-outline'}
          title={t(hasLogo ? 'letterhead.changeLogo' : 'letterhead.chooseLogo')}
          busy={busy}
          onPress={choose}
        />
        {hasLogo && (
          <AppButton
            kind="warning"
            title={t('letterhead.removeLogo')}
            onPress={() => setLogo(null)}
          />
        )}
      </HStack>
    </FieldFrame>
  );
}
