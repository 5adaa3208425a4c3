import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { formatDateTime, iso, startOfMinute } from '#rules/time.js';
import { layout } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { inputStyle, Labelled } from './Field';

const INDIA = 'Asia/Kolkata';

/** Picks a date and time in India, whatever the device's zone. The value is ISO 8601 text. */
export function DateTimeField({ label, value, onChange, error, style }) {
  const change = (_event, date) => onChange(iso(startOfMinute(date.getTime())));

  // Android has no picker for both, so it asks for the day and then the time.
  const ask = (mode, date, onValueChange) =>
    DateTimePickerAndroid.open({ mode, value: date, timeZoneName: INDIA, onValueChange });
  const askOnAndroid = () =>
    ask('date', new Date(value), (_event, day) => ask('time', day, change));

  return (
    <Labelled label={label} error={error} style={style}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          accessibilityLabel={label}
          mode="datetime"
          display="compact"
          themeVariant="light"
          timeZoneName={INDIA}
          value={new Date(value)}
          onValueChange={change}
          style={styles.compact}
        />
      ) : (
        <Touchable
          label={`${label}: ${formatDateTime(value)}`}
          onPress={askOnAndroid}
          style={[inputStyle(error), layout.spread]}
        >
          <Text>{formatDateTime(value)}</Text>
          <Icon name="calendar-outline" size={18} tone="muted" />
        </Touchable>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
