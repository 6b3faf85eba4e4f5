import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { useLook, type Ink } from '../context/LookContext';
import { fontFamilies, LINE_HEIGHT, radius, sizes, space, typeSizes } from '../theme';
import { Glyph } from './Glyph';
import { Spinner } from './Spinner';
import { useSingleTap } from './useSingleTap';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'link';

type Props = {
  label: string;
  /** Where the label alone does not say what the button acts on. */
  spokenLabel?: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const KINDS: Record<ButtonKind, { mode: 'contained' | 'outlined' | 'text'; color: Ink }> = {
  primary: { mode: 'contained', color: 'onPrimary' },
  secondary: { mode: 'outlined', color: 'text' },
  danger: { mode: 'contained', color: 'onPrimary' },
  dangerOutline: { mode: 'outlined', color: 'danger' },
  link: { mode: 'text', color: 'accent' },
};

export function ActionButton({ label, spokenLabel, onPress, kind = 'primary', icon, disabled, isBusy, style }: Props) {
  const { colors, ink, direction } = useLook();
  const { mode, color } = KINDS[kind];
  const singleTap = useSingleTap(onPress);
  const isOff = Boolean(disabled || isBusy);
  const fills = {
    contained: kind === 'danger' ? colors.tones.danger.solid : colors.primary,
    outlined: colors.surface,
    text: undefined,
  };
  const symbol = isBusy ? (
    <Spinner />
  ) : (
    icon && <Glyph icon={icon} size={sizes.smallIcon} color={isOff ? 'muted' : color} />
  );

  return (
    <Button
      mode={mode}
      compact
      accessibilityLabel={spokenLabel ?? label}
      onPress={singleTap}
      disabled={isOff}
      buttonColor={fills[mode]}
      textColor={ink[color].color}
      icon={
        symbol ? () => <View style={mode === 'text' ? styles.linkSymbol : styles.symbol}>{symbol}</View> : undefined
      }
      style={[styles.button, style]}
      contentStyle={[styles.content, mode !== 'text' && styles.padded]}
      labelStyle={[styles.label, { writingDirection: direction }]}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </Button>
  );
}

/** Paper keeps a label to one line, so it must not outgrow a small phone. */
export const MAX_LABEL_SCALE = 1.6;

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: { minHeight: sizes.touch, minWidth: sizes.touch },
  padded: { paddingHorizontal: space.sm },
  // Paper puts the icon's margin on a physical side. Moving it back by half leaves the same room in both directions.
  symbol: { transform: [{ translateX: -4 }] },
  linkSymbol: { transform: [{ translateX: -3 }] },
  label: {
    fontFamily: fontFamilies.bold,
    fontWeight: 'normal',
    fontSize: typeSizes.small,
    lineHeight: typeSizes.small * LINE_HEIGHT,
    letterSpacing: 0,
    marginHorizontal: space.xs,
    marginVertical: space.xs,
  },
});
