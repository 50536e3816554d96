import { View, type ViewProps } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default function DateTimePicker(props: ViewProps) {
  return <View testID="date-time-picker" {...props} />;
}
