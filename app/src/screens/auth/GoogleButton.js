import { isRunningInExpoGo } from 'expo';
import { useState } from 'react';
import { Button } from '../../components/Button';

async function askGoogle({ webClientId, iosClientId }) {
  // Metro treats a module that throws as it loads as a crash, which no `catch` can stop.
  if (isRunningInExpoGo()) throw new Error('Expo Go cannot do it: use a development build.');
  const { GoogleOneTapSignIn, isSuccessResponse } =
    await import('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({ webClientId, iosClientId });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  return isSuccessResponse(response) ? response.data.idToken : null;
}

/** Calls `onToken(idToken)` or `onError(message)`, and neither if the buyer backs out. */
export function GoogleButton({ google, onToken, onError }) {
  const [busy, setBusy] = useState(false);
  async function press() {
    setBusy(true);
    try {
      const idToken = await askGoogle(google);
      if (idToken) onToken(idToken);
    } catch (error) {
      // On Android the first line is followed by a Java stack trace.
      onError(`Google sign-in did not finish. ${error.message.split('\n')[0]}`);
    }
    setBusy(false);
  }
  return <Button title="Sign in with Google" icon="logo-google" busy={busy} onPress={press} />;
}
