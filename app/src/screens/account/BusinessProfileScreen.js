import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { GSTIN_STATE_MISMATCH, gstinHint, gstinProblem, gstinState } from '#rules/gstin.js';
import { BUYER_TYPES, profileInput } from '#rules/inputs.js';
import { STATES } from '#rules/states.js';
import { Button } from '../../components/Button';
import { INPUTS } from '../../components/form/Field';
import { FormField, FormPicker } from '../../components/form/FormField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { SaveBar } from '../../components/form/SaveBar';
import { Page, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { useToast } from '../../hooks/useToast';
import { useSaveProfileMutation } from '../../store/profileApi';
import { selectProfile, selectUser } from '../../store/session';
import { capitalised } from '../../utils/text';

const BUYER_TYPE_OPTIONS = BUYER_TYPES.map((value) => ({ value, label: capitalised(value) }));

const formValues = ({
  businessName = '',
  buyerType = null,
  gstin,
  state = null,
  phone = '',
  billingAddress = {},
}) => ({
  businessName,
  buyerType,
  gstin: gstin ?? '',
  state,
  phone,
  billingAddress: Object.fromEntries(
    ['line1', 'line2', 'city', 'pincode'].map((name) => [name, billingAddress[name] ?? '']),
  ),
});

/** A new buyer sees this before the navigator exists, so `navigation` may be missing. */
export default function BusinessProfileScreen({ navigation }) {
  const profile = useSelector(selectProfile);
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  const toast = useToast();
  const [saveProfile] = useSaveProfileMutation();
  const form = useSchemaForm(profileInput, formValues(profile ?? {}));
  const gstin = useWatch({ control: form.control, name: 'gstin' });

  function fillState(typed) {
    if (!gstinProblem(typed)) form.setValue('state', gstinState(typed), { shouldValidate: true });
  }
  async function send(values) {
    if (values.gstin && gstinState(values.gstin) !== values.state) {
      return {
        error: { ...GSTIN_STATE_MISMATCH, fields: { gstin: GSTIN_STATE_MISMATCH.message } },
      };
    }
    return saveProfile(values);
  }
  const save = form.submit(send, () => {
    if (!navigation) return;
    toast('Business profile saved', 'success');
    navigation.goBack();
  });

  return (
    <Screen
      title="Business Profile"
      subtitle={navigation ? 'Printed on your invoices' : user.email}
      actions={!navigation && <Button title="Sign out" kind="plain" compact onPress={signOut} />}
      footer={<SaveBar form={form} onPress={save} />}
    >
      {navigation && <LeaveGuard when={form.unsaved} />}
      <Page>
        <Section title="Your business">
          <FormField
            form={form}
            name="businessName"
            label="Business name"
            autoComplete="organization"
            autoCapitalize="words"
          />
          <FormPicker
            form={form}
            name="buyerType"
            label="Buyer type"
            options={BUYER_TYPE_OPTIONS}
          />
          <FormField
            form={form}
            name="gstin"
            label="GSTIN (optional)"
            hint="Needed to claim input tax credit. It fills in your state."
            warning={gstinHint(gstin)}
            onChange={fillState}
            {...INPUTS.gstin}
          />
          <FormField form={form} name="phone" label="Phone" {...INPUTS.phone} />
        </Section>
        <Section title="Billing address">
          <FormField
            form={form}
            name="billingAddress.line1"
            label="Address"
            autoComplete="address-line1"
          />
          <FormField
            form={form}
            name="billingAddress.line2"
            label="Area or landmark (optional)"
            autoComplete="address-line2"
          />
          <FormField form={form} name="billingAddress.city" label="City" autoCapitalize="words" />
          <FormPicker
            form={form}
            name="state"
            label="State"
            options={STATES}
            onChange={() => form.clearErrors(gstinProblem(gstin) ? [] : 'gstin')}
          />
          <FormField
            form={form}
            name="billingAddress.pincode"
            label="Pincode"
            onSubmitEditing={save}
            {...INPUTS.pincode}
          />
        </Section>
      </Page>
    </Screen>
  );
}
