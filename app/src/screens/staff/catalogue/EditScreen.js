import { useNavigation } from '@react-navigation/native';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { SaveBar } from '../../../components/form/SaveBar';
import { Page, Screen } from '../../../components/Screen';
import { useGo } from '../../../hooks/useGo';
import { useToast } from '../../../hooks/useToast';

/**
 * A form's screen, which closes once `send(values)` has saved. `next(saved)` may give the
 * `[name, params]` of a screen to take its place. `unsaved` covers what the form does not hold.
 */
export function EditScreen({ form, send, next, saveTitle, unsaved, children, ...screen }) {
  const navigation = useNavigation();
  const go = useGo();
  const toast = useToast();
  async function sendAndTell(values) {
    const result = await send(values);
    if (result.data) toast(`Saved ${result.data.name ?? result.data.title}`);
    // A slow save can end after the form was left, where nobody would see it fail.
    else if (!navigation.isFocused()) toast(`Not saved. ${result.error.message}`, 'danger');
    return result;
  }
  function close(saved) {
    if (!navigation.isFocused()) return;
    if (next) go.replace(...next(saved));
    else go.back();
  }
  return (
    <Screen
      {...screen}
      footer={<SaveBar form={form} title={saveTitle} onPress={form.submit(sendAndTell, close)} />}
    >
      <Page>{children}</Page>
      <LeaveGuard when={form.unsaved || Boolean(unsaved && !form.busy)} />
    </Screen>
  );
}
