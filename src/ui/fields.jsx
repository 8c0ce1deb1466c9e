// Labelled inputs, each with its error beside it.
import { Picker } from '@react-native-picker/picker';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { URDU_LETTER } from '../lib/scripts.js';
import { AppIcon, AppText } from './AppText.jsx';
import { DateTimeButton } from './DateTimeButton';
import { IconOnlyButton, Touchable } from './buttons.jsx';
import { VStack } from './layout.jsx';
import { makeStyles, typeface, useTheme } from './theme.jsx';
import { GAP, RADIUS, TOUCH_TARGET } from './tokens.js';

export function FieldFrame({ label, error, hint, children }) {
  return (
    <VStack gap="xs">
      {label ? <AppText kind="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText kind="secondary" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText kind="secondary">{hint}</AppText> : null}
    </VStack>
  );
}

/** A bare input. `digits` keeps a number or a phone in left-to-right order in Urdu. */
export function InputBox({
  label,
  invalid,
  lead,
  trail,
  large,
  digits,
  onChange,
  onFocus,
  onBlur,
  selectTextOnFocus,
  style,
  ref,
  ...input
}) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const field = useRef(null);
  useImperativeHandle(ref, () => field.current, []);

  // Only iOS selects in time by itself. A browser does so a moment later, and Android again at the
  // next layout, by when the first key may have been typed.
  function selectWholeText() {
    if (Platform.OS === 'web') field.current.select();
    if (Platform.OS === 'android') field.current.setSelection(0, (input.value ?? '').length);
  }

  function gainFocus() {
    if (selectTextOnFocus) selectWholeText();
    setFocused(true);
    onFocus?.();
  }

  function loseFocus() {
    setFocused(false);
    onBlur?.();
  }

  return (
    // Never flattened: gaining the focus ring must not move the input to another native parent.
    <View
      collapsable={false}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
    >
      {lead}
      <TextInput
        ref={field}
        aria-label={label}
        placeholderTextColor={useTheme().palette.secondary}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={onChange}
        selectTextOnFocus={selectTextOnFocus && Platform.OS === 'ios'}
        onFocus={gainFocus}
        onBlur={loseFocus}
        style={[
          styles.input,
          typeface(
            large ? 'title' : 'body',
            URDU_LETTER.test(input.value || input.placeholder || ''),
          ),
          large && styles.large,
          digits && styles.digits,
          input.multiline && styles.tall,
        ]}
        {...input}
      />
      {trail}
    </View>
  );
}

export function TextField({ label, error, hint, ...box }) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox label={label} invalid={Boolean(error)} {...box} />
    </FieldFrame>
  );
}

export function SearchInput({ label, value, onChange, ...box }) {
  const { t } = useLocale();
  const clear = (
    <IconOnlyButton
      icon="close-circle"
      tone="secondary"
      label={t('common.clear')}
      onPress={() => onChange('')}
    />
  );
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      returnKeyType="search"
      autoCapitalize="none"
      lead={<AppIcon name="search" size={20} />}
      trail={value ? clear : null}
      style={useStyles().search}
      {...box}
    />
  );
}

function PickerBox({ icon, invalid, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <AppText grow>{children}</AppText>
      <AppIcon name={icon} size={20} />
    </View>
  );
}

/** The platform's own picker: unseen over the box, or on iOS a wheel that opens under it. */
export function PickerField({ label, error, hint, options, value, onChange }) {
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);
  const ios = Platform.OS === 'ios';
  const box = (
    <PickerBox icon="chevron-down" invalid={Boolean(error)}>
      {options.find((option) => option.value === value)?.label}
    </PickerBox>
  );
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View>
        {ios ? <Touchable onPress={() => setWheelOpen(!wheelOpen)}>{box}</Touchable> : box}
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(picked, index) => index >= 0 && onChange(options[index].value)}
          style={ios ? !wheelOpen && styles.closed : styles.invisible}
          itemStyle={styles.option}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
              style={styles.option}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

/** A day ('YYYY-MM-DD') or, with `mode` 'time', a time ('HH:mm'). `shown` is how it is written. */
export function DateTimeField({ label, error, hint, shown, mode = 'date', ...picker }) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <DateTimeButton label={label} mode={mode} {...picker}>
        <PickerBox
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          invalid={Boolean(error)}
        >
          {shown}
        </PickerBox>
      </DateTimeButton>
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette, rtl) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: GAP.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.bad, boxShadow: `0 0 0 1px ${palette.bad}` },
  search: { paddingEnd: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: palette.text,
    textAlign: rtl ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 54 },
  digits: { writingDirection: 'ltr' },
  tall: { minHeight: 88, paddingVertical: GAP.md, textAlignVertical: 'top' },
  invisible: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  closed: { display: 'none' },
  option: { color: palette.text, backgroundColor: palette.card },
}));
