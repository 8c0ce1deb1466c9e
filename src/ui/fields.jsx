// Labelled inputs, each with its error beside it.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Glyph, Ink } from './AppText.jsx';
import { MomentPicker } from './DateTimeButton';
import { GlyphButton, Touch } from './buttons.jsx';
import { Down } from './layout.jsx';
import { stylesFrom, typeface, useLook } from './theme.jsx';
import { CORNER, GAP, TARGET } from './tokens.js';

export function Labelled({ label, error, hint, children }) {
  return (
    <Down gap="xs">
      {label ? <Ink kind="label">{label}</Ink> : null}
      {children}
      {error ? (
        <Ink kind="secondary" tone="bad" role="alert">
          {error}
        </Ink>
      ) : null}
      {hint && !error ? <Ink kind="secondary">{hint}</Ink> : null}
    </Down>
  );
}

/** A bare input. `digits` keeps a number or a phone in left-to-right order in Urdu. */
export function WritingBox({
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
  ...input
}) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const browser = Platform.OS === 'web';

  function gainFocus(event) {
    // react-native-web selects a moment later, by when the first key may have been typed.
    if (browser && selectTextOnFocus) event.target.select();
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
        aria-label={label}
        placeholderTextColor={useLook().palette.secondary}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={onChange}
        selectTextOnFocus={selectTextOnFocus && !browser}
        onFocus={gainFocus}
        onBlur={loseFocus}
        style={[
          styles.input,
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

export function TextEntry({ label, error, hint, ...box }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <WritingBox label={label} invalid={Boolean(error)} {...box} />
    </Labelled>
  );
}

export function SearchEntry({ label, value, onChange, ...box }) {
  const { t } = useTranslation();
  const clear = (
    <GlyphButton
      icon="close-circle"
      tone="secondary"
      label={t('common.clear')}
      onPress={() => onChange('')}
    />
  );
  return (
    <WritingBox
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      returnKeyType="search"
      autoCapitalize="none"
      lead={<Glyph name="search" size={20} />}
      trail={value ? clear : null}
      style={useStyles().search}
      {...box}
    />
  );
}

function Chosen({ icon, invalid, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <Ink grow>{children}</Ink>
      <Glyph name={icon} size={20} />
    </View>
  );
}

/** The platform's own picker: unseen over the box, or on iOS a wheel that opens under it. */
export function ChoiceEntry({ label, error, hint, options, value, onChange }) {
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);
  const ios = Platform.OS === 'ios';
  const box = (
    <Chosen icon="chevron-down" invalid={Boolean(error)}>
      {options.find((option) => option.value === value)?.label}
    </Chosen>
  );
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View>
        {ios ? <Touch onPress={() => setWheelOpen(!wheelOpen)}>{box}</Touch> : box}
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(picked, index) => index >= 0 && onChange(options[index].value)}
          style={ios ? !wheelOpen && styles.closed : styles.unseen}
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
    </Labelled>
  );
}

/** A day ('YYYY-MM-DD') or, with `mode` 'time', a time ('HH:mm'). `shown` is how it is written. */
export function MomentEntry({ label, error, hint, shown, mode = 'date', ...picker }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <MomentPicker label={label} mode={mode} {...picker}>
        <Chosen
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          invalid={Boolean(error)}
        >
          {shown}
        </Chosen>
      </MomentPicker>
    </Labelled>
  );
}

const useStyles = stylesFrom((palette, rtl) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: TARGET + 2,
    paddingHorizontal: GAP.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.sm,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.bad, boxShadow: `0 0 0 1px ${palette.bad}` },
  search: { paddingEnd: 0 },
  input: {
    ...typeface('body', rtl),
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    color: palette.text,
    textAlign: rtl ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { ...typeface('title', rtl), minHeight: 54 },
  digits: { writingDirection: 'ltr' },
  tall: { minHeight: 88, paddingVertical: GAP.md, textAlignVertical: 'top' },
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  closed: { display: 'none' },
  option: { color: palette.text, backgroundColor: palette.card },
}));
