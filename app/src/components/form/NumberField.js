import { useState } from 'react';
import { decimalRupees, parseRupees } from '#rules/money.js';
import { parseCount } from '../../utils/text';
import { Field } from './Field';

// The value is a number, null when blank, or NaN for text that is neither, which schemas refuse.
function ParsedField({ value, onChange, parse, format, ...props }) {
  const [typed, setTyped] = useState('');
  const read = (text) => (text.trim() === '' ? null : (parse(text) ?? NaN));
  const written = value == null || Number.isNaN(value) ? '' : format(value);
  const change = (text) => {
    setTyped(text);
    onChange(read(text));
  };
  return (
    <Field {...props} value={Object.is(read(typed), value) ? typed : written} onChange={change} />
  );
}

export const NumberField = (props) => (
  <ParsedField inputMode="numeric" parse={parseCount} format={String} {...props} />
);

/** Typed in rupees, held in paise. */
export const MoneyField = (props) => (
  <ParsedField
    inputMode="decimal"
    placeholder="₹"
    parse={parseRupees}
    format={decimalRupees}
    {...props}
  />
);
