import { useState } from 'react';
import { Button } from '../../components/Button';

// The library is native code that Expo Go lacks, so it is loaded only when asked for.
async function askGoogle({ webClientId, iosClientId }) {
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
      onError(`Google sign-in did not finish. ${error.message}`);
    }
    setBusy(false);
  }
  return <Button title="Sign in with Google" icon="logo-google" busy={busy} onPress={press} />;
}
