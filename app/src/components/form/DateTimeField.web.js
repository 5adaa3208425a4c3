import { unstable_createElement as createElement, StyleSheet } from 'react-native-web';
import { formatDateTime, INDIA_OFFSET, iso } from '#rules/time.js';
import { inputStyle, Labelled } from './Field';

const Input = (props) => createElement('input', props);

// The browser's input has no zone, so it is handed what a clock in India shows.
const toInput = (value) => (value ? iso(Date.parse(value) + INDIA_OFFSET).slice(0, 16) : '');

function fromInput(text) {
  const time = Date.parse(`${text}Z`);
  return Number.isNaN(time) ? '' : iso(time - INDIA_OFFSET);
}

/**
 * The value is '' while the date is incomplete. It is spelled out underneath, since a browser may
 * put the month first.
 */
export function DateTimeField({ ref, label, value, onChange, error, style }) {
  return (
    <Labelled label={label} error={error} hint={value && formatDateTime(value)} style={style}>
      <Input
        ref={ref}
        type="datetime-local"
        max="9999-12-31T23:59"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={toInput(value)}
        onChange={(event) => onChange(fromInput(event.target.value))}
        style={[inputStyle(error), styles.input]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', fontFamily: 'System' },
});
