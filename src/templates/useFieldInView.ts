import { useRef } from 'react';
import { Keyboard, TextInput, type NativeScrollEvent, type NativeSyntheticEvent, type View } from 'react-native';
import { space } from '../theme';

/** When the keyboard shrinks a scrolling frame, brings the field being typed in, and its error, back into it. */
export function useFieldInView(scrollTo: (offset: number) => void) {
  const ref = useRef<View>(null);
  const offset = useRef(0);

  function onLayout(): void {
    if (!Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
      ref.current?.measureInWindow((_frameX, frameTop, _frameWidth, frameHeight) => {
        const hidden = fieldTop + fieldHeight + space.xxl - (frameTop + frameHeight);
        if (hidden > 0) scrollTo(offset.current + hidden);
      });
    });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offset.current = nativeEvent.contentOffset.y;
  }

  return { frame: { ref, onLayout }, onScroll };
}
