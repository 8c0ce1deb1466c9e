// Where the PIN is typed, with the ways back in for an owner who has forgotten it.
import { useState } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dayOf } from '@/rules/days.js';
import { PIN_LENGTH, RECOVERY_CODE_LENGTH, RESET_AFTER_DAYS, pinResetTime } from '@/rules/pin.js';
import { Refusal } from '@/rules/refusal.js';
import { plainDigits } from '@/rules/text.js';
import { clearPinWithCode, requestPinReset, unlockWithPin, usePin } from '@/state/pin.js';
import { AppButton, Notice, TextField } from '@/ui/index.js';

export function PinForm() {
  const { t } = useLocale();
  const [forgotten, setForgotten] = useState(false);
  if (forgotten) return <ForgottenPin />;
  return (
    <>
      <SecretField
        secureTextEntry
        label={t('pin.field')}
        length={PIN_LENGTH}
        check={unlockWithPin}
      />
      <AppButton kind="quiet" title={t('pin.forgot')} onPress={() => setForgotten(true)} />
    </>
  );
}

/** Calls `check` as soon as `length` digits are typed. */
function SecretField({ length, check, ...field }) {
  const { errorText } = useLocale();
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState(null);
  const [submit] = useAction(async (secret) => {
    try {
      await check(secret);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal(error);
      if (field.secureTextEntry) setTyped('');
    }
  });

  function onChange(text) {
    setTyped(text);
    if (plainDigits(text).length === length) submit(text);
  }

  return (
    <TextField
      autoFocus
      digits
      large
      inputMode="numeric"
      value={typed}
      onChange={onChange}
      error={refusal && errorText(refusal)}
      {...field}
    />
  );
}

function ForgottenPin() {
  const { t, date } = useLocale();
  const requestedAt = usePin((state) => state.stored.resetRequestedAt);
  return (
    <>
      <SecretField
        label={t('pin.code')}
        hint={t('pin.codeHint')}
        length={RECOVERY_CODE_LENGTH}
        check={clearPinWithCode}
      />
      {requestedAt ? (
        <Notice tone="warn">
          {t('pin.willClear', { date: date(dayOf(pinResetTime(requestedAt))) })}
        </Notice>
      ) : (
        <AppButton
          kind="outline"
          title={t('pin.requestReset', { days: RESET_AFTER_DAYS })}
          onPress={() => runAction(requestPinReset)}
        />
      )}
    </>
  );
}
