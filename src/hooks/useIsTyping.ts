import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(listener: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the keyboard is up, over the tab bar's place and the home bar's. */
export const useIsTyping = (): boolean => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
