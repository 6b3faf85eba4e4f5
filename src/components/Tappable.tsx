import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useLook } from '../context/LookContext';
import { sizes } from '../theme';
import { useSingleTap } from './useSingleTap';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?(): void;
  /** Quick taps each count, as on a stepper. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
};

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({
  style,
  pressedStyle,
  role = 'button',
  repeats = role !== 'button',
  onPress,
  ...rest
}: Props) {
  const singleTap = useSingleTap(onPress);
  const { paint } = useLook();
  return (
    <Pressable
      role={role}
      onPress={repeats ? () => onPress?.() : singleTap}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? paint.faint),
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  disabled: { opacity: 0.45 },
});
