import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { useLook } from '../context/LookContext';
import { CARD_SHADOW, radius, space } from '../theme';
import { flow } from './flow';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title?: string;
  /** Stands at the end of the title. */
  accessory?: ReactNode;
  /** For rows, which reach the card's edges. */
  flush?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ title, accessory, flush = false, onPress, style, children }: Props) {
  const { paint } = useLook();
  const body = !flush && [styles.body, title !== undefined && styles.underTitle];
  return (
    <PaperCard mode="contained" style={[styles.card, paint.surface, style]} contentStyle={styles.clip}>
      {title !== undefined && (
        <View style={[flow.spread, styles.heading]}>
          <Text role="heading" size="body" bold style={flow.lead}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {onPress ? (
        <Tappable onPress={onPress} style={body}>
          {children}
        </Tappable>
      ) : (
        <View style={body}>{children}</View>
      )}
    </PaperCard>
  );
}

/** Stands in a flush card that has no rows. */
export function CardNote({ children }: { children: string }) {
  return (
    <Text color="muted" style={[flow.inset, useLook().paint.ruled]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: CARD_SHADOW },
  clip: { flexGrow: 1, borderRadius: radius.card - 1, overflow: 'hidden' },
  heading: { minHeight: 52, paddingHorizontal: space.md, paddingVertical: space.xs },
  body: { flexGrow: 1, padding: space.md, gap: space.ms },
  underTitle: { paddingTop: 0 },
});
