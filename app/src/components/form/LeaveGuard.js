import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../Dialog';

export function DiscardDialog({ onKeep, onDiscard }) {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you typed here has not been saved."
      onClose={onKeep}
      actions={[
        { title: 'Discard', kind: 'danger', onPress: onDiscard },
        { title: 'Keep editing', onPress: onKeep },
      ]}
    />
  );
}

/** Asks before the screen is left, `when` it holds unsaved changes. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const discard = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return <DiscardDialog onKeep={() => setLeaving(null)} onDiscard={discard} />;
}
