import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';

/**
 * Archives `record` after asking, or restores it. `useSave` is the hook of its mutation, and
 * `effect` says what archiving does.
 */
export function ArchiveButton({ record, useSave, noun, verb = 'Archive', effect, onDone }) {
  const [save, mutation] = useSave();
  const [asking, setAsking] = useState(false);

  async function toggle() {
    const result = await save({ id: record.id, active: !record.active });
    if (result.data) onDone?.(result.data);
    return result;
  }
  function close() {
    setAsking(false);
    mutation.reset();
  }

  if (!record.active) {
    return (
      <>
        <Notice tone="danger" message={mutation.error?.message} />
        <Button
          title={`Restore ${noun}`}
          kind="secondary"
          busy={mutation.isLoading}
          onPress={toggle}
        />
      </>
    );
  }
  return (
    <>
      <Button title={`${verb} ${noun}`} kind="danger" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={`${verb} this ${noun}?`}
          message={`${effect} You can restore it later.`}
          confirmTitle={verb}
          mutation={mutation}
          onConfirm={toggle}
          onClose={close}
        />
      )}
    </>
  );
}
