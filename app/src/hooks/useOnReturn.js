import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` each time the screen comes back into view. Give it a query's `refetch`. */
export function useOnReturn(callback) {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(callback);
  useEffect(() => {
    let left = false;
    const stops = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && onReturn()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
