import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useLook } from '../context/LookContext';
import { sizes } from '../theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; pressedStyle?: ViewStyle };

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, pressedStyle, role = 'button', ...rest }: Props) {
  const { paint } = useLook();
  return (
    <Pressable
      role={role}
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
