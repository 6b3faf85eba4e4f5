import { use } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { TapShieldContext } from '../context/ScreenContext';

/** A press handler for which a double tap is one tap. */
export function useSingleTap(onPress: (() => void) | undefined): (event: GestureResponderEvent) => void {
  const cover = use(TapShieldContext);
  return (event) => {
    cover?.(event);
    onPress?.();
  };
}
