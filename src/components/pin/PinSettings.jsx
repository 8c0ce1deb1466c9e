// Setting, changing and turning off the PIN, from Settings.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { useAction } from '@/components/common/actions.js';
import { FormNumber } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { LOCK_AFTER_MINUTES, PIN_LENGTH, newPinSchema } from '@/rules/pin.js';
import { deletePin, savePin, useHasPin } from '@/state/pin.js';
import {
  ActionList,
  AppText,
  HStack,
  ListItem,
  SheetFrame,
  closeSheet,
  openSheet,
  showDialog,
  showSnackbar,
} from '@/ui/index.js';

export function PinRow() {
  const { t } = useLocale();
  const hasPin = useHasPin();
  return (
    <ListItem
      icon="lock-closed-outline"
      title={t('pin.title')}
      detail={t(hasPin ? 'pin.on' : 'pin.off')}
      onPress={() => openSheet(hasPin ? PinMenu : NewPinSheet)}
    />
  );
}

function PinMenu() {
  const { t } = useLocale();
  const [turnOff] = useAction(async () => {
    await deletePin();
    closeSheet();
    showSnackbar(t('pin.turnedOff'));
  });
  return (
    <SheetFrame title={t('pin.title')}>
      <ActionList
        actions={[
          { icon: 'create-outline', title: t('pin.change'), onPress: () => openSheet(NewPinSheet) },
          { icon: 'lock-open-outline', title: t('pin.turnOff'), onPress: turnOff },
        ]}
      />
    </SheetFrame>
  );
}

function NewPinSheet() {
  const { t, ltr } = useLocale();

  function showRecoveryCode(values, code) {
    showDialog({
      title: t('pin.writeDown'),
      body: t('pin.writeDownWhy'),
      content: (
        <AppText kind="title" centered>
          {ltr(code.match(/\d{4}/g).join('-'))}
        </AppText>
      ),
      dismiss: t('pin.writtenDown'),
    });
  }

  return (
    <FormSheet
      title={t('pin.title')}
      schema={newPinSchema}
      initial={{ pin: '', again: '' }}
      save={savePin}
      onSaved={showRecoveryCode}
    >
      {(form) => (
        <>
          <AppText>{t('pin.explained')}</AppText>
          <HStack even>
            <FormNumber
              secureTextEntry
              form={form}
              name="pin"
              label={t('pin.new', { digits: PIN_LENGTH })}
            />
            <FormNumber secureTextEntry form={form} name="again" label={t('pin.again')} />
          </HStack>
          <AppText kind="secondary">{t('pin.locks', { minutes: LOCK_AFTER_MINUTES })}</AppText>
        </>
      )}
    </FormSheet>
  );
}
