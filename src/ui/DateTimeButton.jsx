// Opens the phone's own date or time picker when its children are pressed.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { Touchable } from './buttons.jsx';
import { showDialog } from './overlays.js';
import { useTheme } from './theme.jsx';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** `earliest` and `latest` are the first and last days that can be picked. */
export function DateTimeButton({
  label,
  mode = 'date',
  value,
  earliest,
  latest,
  onChange,
  children,
}) {
  const { t } = useLocale();

  async function pick() {
    const choose = (moment) => onChange(dayjs(moment).format(FORMATS[mode]));
    const picker = {
      mode,
      value: dayjs(mode === 'date' ? value : `2000-01-01 ${value}`).toDate(),
      minimumDate: earliest ? dayjs(earliest).toDate() : undefined,
      maximumDate: latest ? dayjs(latest).endOf('day').toDate() : undefined,
    };
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, onValueChange: (event, moment) => choose(moment) });
      return;
    }
    let turnedTo = picker.value;
    const wheel = <Wheel {...picker} onTurn={(moment) => (turnedTo = moment)} />;
    if (
      await showDialog({
        title: label,
        content: wheel,
        choices: [{ title: t('common.done'), value: true }],
      })
    ) {
      choose(turnedTo);
    }
  }

  return (
    <Touchable label={label} aria-valuetext={value} onPress={pick}>
      {children}
    </Touchable>
  );
}

function Wheel({ value, onTurn, ...picker }) {
  const [moment, setMoment] = useState(value);
  function turn(event, turnedTo) {
    setMoment(turnedTo);
    onTurn(turnedTo);
  }
  return (
    <DateTimePicker
      {...picker}
      display="spinner"
      themeVariant={useTheme().mode}
      value={moment}
      onValueChange={turn}
    />
  );
}
