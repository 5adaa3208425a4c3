import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Moves between screens, the same way from a tab as from the stack above the tabs. */
export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => {
    const tab = (name, params) =>
      navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    const to = (name, params) => {
      // Beside the navigator there is no state until the first move, as when a notification opens the app.
      const state = navigation.getState();
      // Navigating to the current screen would replace it, and Back would skip it.
      if (state?.routes[state.index]?.name === name)
        navigation.dispatch(StackActions.push(name, params));
      else navigation.navigate(name, params);
    };
    return {
      to,
      tab,
      replace: (name, params) => navigation.dispatch(StackActions.replace(name, params)),
      back: () => (navigation.canGoBack() ? navigation.goBack() : tab('Home')),
      // Above the tabs the cart opens on top, so that Back returns to the same place in the list.
      cart: () => (navigation.getState().type === 'tab' ? tab('Cart') : to('CartPage')),
    };
  }, [navigation]);
}
