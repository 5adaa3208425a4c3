import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { toneColor } from '../styles/theme';

/** Decoration only: whatever holds it carries the label. The box keeps its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 20, tone, color = toneColor(tone) }) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});
