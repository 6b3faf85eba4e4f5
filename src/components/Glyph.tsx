import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook, type Ink } from '../context/LookContext';
import { sizes } from '../theme';

type Props = {
  icon: LucideIcon;
  color?: Ink;
  size?: number;
  /** For arrows, which point the other way in Arabic. */
  mirrors?: boolean;
};

export const Glyph = memo(function Glyph({
  icon: Icon,
  color = 'secondary',
  size = sizes.icon,
  mirrors = false,
}: Props) {
  const { ink, direction } = useLook();
  return (
    <View aria-hidden style={mirrors && direction === 'rtl' && styles.mirrored}>
      <Icon color={ink[color].color} size={size} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
