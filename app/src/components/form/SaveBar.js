import { Button } from '../Button';
import { Notice } from '../Notice';

/** A form's main button with its failure, for a Screen's `footer`. */
export function SaveBar({ form, title = 'Save', ...props }) {
  return (
    <>
      <Notice tone="danger" message={form.failure} />
      <Button title={title} busy={form.busy} {...props} />
    </>
  );
}
