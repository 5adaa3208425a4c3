import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';

/**
 * Archives `record` after asking, or restores it. `useSave` is the hook of its mutation, and
 * `effect` says what archiving does.
 */
export function ArchiveButton({ record, useSave, noun, verb = 'Archive', effect, onDone }) {
  const [save, { isLoading, error, reset }] = useSave();
  const [asking, setAsking] = useState(false);
  async function toggle() {
    const { data } = await save({ id: record.id, active: !record.active });
    if (!data) return;
    setAsking(false);
    onDone?.(data);
  }
  const cancel = () => {
    setAsking(false);
    reset();
  };
  const failure = <Notice tone="danger" message={error?.message} />;

  if (!record.active) {
    return (
      <>
        {failure}
        <Button title={`Restore ${noun}`} kind="secondary" busy={isLoading} onPress={toggle} />
      </>
    );
  }
  return (
    <>
      <Button title={`${verb} ${noun}`} kind="danger" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={`${verb} this ${noun}?`}
          message={`${effect} You can restore it later.`}
          onClose={cancel}
          actions={[
            { title: 'Keep it', onPress: cancel },
            { title: verb, kind: 'danger', busy: isLoading, onPress: toggle },
          ]}
        >
          {failure}
        </Dialog>
      )}
    </>
  );
}
