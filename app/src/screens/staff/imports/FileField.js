import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Labelled } from '../../../components/form/Field';
import { Text } from '../../../components/Text';
import { pickFile } from '../../../services/pickFile';
import { layout } from '../../../styles/theme';

/** A control whose value is a file from `pickFile`, or null. */
export function FileField({ label, hint, type, maxMegabytes, value, onChange, disabled }) {
  const [refusal, setRefusal] = useState(null);
  const choose = async () => {
    const picked = await pickFile({ type, maxMegabytes });
    setRefusal(picked.error?.message);
    if (picked.data) onChange(picked.data);
  };
  return (
    <Labelled label={label} error={refusal} hint={hint}>
      <View style={layout.spread}>
        {value && (
          <Text numberOfLines={2} style={layout.fill}>
            {value.name}
          </Text>
        )}
        <Button
          title={value ? 'Change file' : 'Choose a file'}
          icon="document-attach-outline"
          kind="secondary"
          compact
          disabled={disabled}
          onPress={choose}
        />
      </View>
    </Labelled>
  );
}
