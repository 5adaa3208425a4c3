import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { statesOfPincode } from '#rules/delivery.js';
import { addressInput } from '#rules/inputs.js';
import { useDelivery } from '../../hooks/useDelivery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveAddressMutation } from '../../store/accountApi';
import { INPUTS } from '../form/Field';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Picker } from '../form/Picker';

const FIELDS = ['pincode', 'label', 'line1', 'line2', 'city'];

/** Adds a delivery address, or changes `address`. `onSaved` takes the saved one. */
export function AddressDialog({ address, onSaved, onClose }) {
  const [saveAddress] = useSaveAddressMutation();
  const form = useSchemaForm(
    addressInput,
    Object.fromEntries(FIELDS.map((name) => [name, address?.[name] ?? ''])),
  );
  const { record, problem, promise } = useDelivery(
    useWatch({ control: form.control, name: 'pincode' }),
  );
  const [chosenState, setChosenState] = useState(address?.state);
  const states = record ? statesOfPincode(record) : [];
  const state = states.includes(chosenState) ? chosenState : undefined;
  const save = form.submit(
    (values) => saveAddress({ ...values, id: address?.id, state }),
    (saved) => {
      onSaved?.(saved);
      onClose();
    },
  );
  return (
    <FormDialog
      form={form}
      title={address ? 'Edit address' : 'New address'}
      action={{ title: 'Save address', onPress: save }}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="pincode"
        label="Pincode"
        warning={problem}
        hint={
          record
            ? `${record.district}, ${states.join(' or ')}. ${promise}.`
            : 'It decides the state, and so the kind of GST.'
        }
        {...INPUTS.pincode}
      />
      {states.length > 1 && (
        <Picker
          label="State"
          hint="This pincode lies in more than one state."
          options={states}
          value={state}
          onChange={setChosenState}
        />
      )}
      <FormField form={form} name="line1" label="Address" autoComplete="address-line1" />
      <FormField
        form={form}
        name="line2"
        label="Area or landmark (optional)"
        autoComplete="address-line2"
      />
      <FormField form={form} name="city" label="City" autoCapitalize="words" />
      <FormField
        form={form}
        name="label"
        label="Name for this address"
        placeholder="Godown, branch, school…"
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
