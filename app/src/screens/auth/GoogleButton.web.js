import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '../../styles/theme';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** Google's own button, from Google Identity Services. Mounting it again tries again. */
export function GoogleButton({ google, onToken, onError }) {
  const place = useRef(null);
  const received = useEffectEvent(({ credential }) => onToken(credential));
  const failed = useEffectEvent(() =>
    onError("Google sign-in didn't load. Check your connection."),
  );
  useEffect(() => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onerror = () => failed();
    script.onload = () => {
      const { id } = window.google.accounts;
      id.initialize({ client_id: google.webClientId, callback: (response) => received(response) });
      id.renderButton(place.current, { theme: 'filled_blue', size: 'large', width: 300 });
    };
    document.head.append(script);
    return () => {
      script.onload = script.onerror = null;
      script.remove();
    };
  }, [google.webClientId]);
  return <View ref={place} style={styles.place} />;
}

const styles = StyleSheet.create({ place: { minHeight: size.target, alignItems: 'center' } });
