import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Directed } from '../components/Directed';
import { TapShieldContext } from '../context/ScreenContext';

const SIZE = 56;
const DOUBLE_TAP_MS = 400;

/**
 * A press often puts another button under the finger: Duplicate becomes Submit, and Approve its own confirmation.
 * So the spot that was pressed is covered until the finger has paused, and a double tap stays one tap.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const [spot, setSpot] = useState<{ start: number; top: number }>();

  // A press from a keyboard or a screen reader has no place on the screen.
  const cover = useCallback((event?: GestureResponderEvent) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) setSpot({ start: pageX - SIZE / 2, top: pageY - SIZE / 2 });
  }, []);

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <TapShieldContext value={cover}>
      {children}
      {spot && (
        <Directed direction="ltr" aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
          <View onStartShouldSetResponder={() => true} onResponderGrant={cover} style={[styles.shield, spot]} />
        </Directed>
      )}
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SIZE, height: SIZE },
});
