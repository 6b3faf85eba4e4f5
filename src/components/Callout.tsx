import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, sizes, space, typeSizes, type Tone } from '../theme';
import { ActionButton } from './ActionButton';
import { sizeThatFits } from './Amount';
import { Announced } from './Announced';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Text } from './Text';

export type Offer = { label: string; onPress(): void; disabled?: boolean };

type Props = { tone: Tone; title?: string; message: string; offer?: Offer };

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Callout({ tone, title, message, offer }: Props) {
  const { paint, windowWidth } = useLook();
  // Large text stops growing before an amount in the sentence would break.
  const [amount] = /\u2066.*?\u2069/.exec(message) ?? [];
  const maxScale = amount ? Math.max(1, sizeThatFits(amount, windowWidth, sizes.touch) / typeSizes.small) : undefined;
  const Message = tone === 'danger' || tone === 'warning' ? Announced : Text;
  return (
    <View style={[styles.box, paint[tone]]}>
      <Glyph icon={TONE_ICONS[tone]} color={tone} />
      <View style={flow.fill}>
        {title ? (
          <Text bold color={tone}>
            {title}
          </Text>
        ) : null}
        <Message color={tone} maxFontSizeMultiplier={maxScale}>
          {message}
        </Message>
        {offer && <ActionButton kind="secondary" {...offer} style={[flow.start, styles.offer]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, padding: space.ms, borderRadius: radius.tile, borderWidth: 1 },
  offer: { marginTop: space.sm },
});
