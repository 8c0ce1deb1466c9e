// The date and time pickers: a dialog on Android, and a wheel on iOS.
import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props) {
  return <View testID="wheel" {...props} />;
}
