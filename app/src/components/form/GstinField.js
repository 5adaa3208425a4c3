import { gstinHint } from '#rules/gstin.js';
import { Field, INPUTS } from './Field';

/** A Field for a GSTIN, which warns of a wrong check digit. */
export const GstinField = (props) => (
  <Field label="GSTIN" warning={gstinHint(props.value)} {...INPUTS.gstin} {...props} />
);
