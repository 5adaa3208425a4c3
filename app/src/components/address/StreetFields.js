import { FormField } from '../form/FormField';

/** A form's starting values for the street, city and pincode of `address`, or for a new one. */
export const streetValues = (address) =>
  Object.fromEntries(
    ['line1', 'line2', 'city', 'pincode'].map((name) => [name, address?.[name] ?? '']),
  );

/** The street and city of an address, whose fields' names start with `prefix`. */
export function StreetFields({ form, prefix = '' }) {
  return (
    <>
      <FormField form={form} name={`${prefix}line1`} label="Address" autoComplete="address-line1" />
      <FormField
        form={form}
        name={`${prefix}line2`}
        label="Area or landmark (optional)"
        autoComplete="address-line2"
      />
      <FormField form={form} name={`${prefix}city`} label="City" autoCapitalize="words" />
    </>
  );
}
