import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../theme';
import { ActionButton } from './ActionButton';
import { Announced } from './Announced';
import type { Offer } from './Callout';
import { IconTile } from './IconTile';
import { Text } from './Text';

export type PageMessageProps = { icon: LucideIcon; tone?: Tone; title: string; hint: string; offer?: Offer };

/** Stands in place of content that is empty, or that could not be had. */
export function PageMessage({ icon, tone = 'info', title, hint, offer }: PageMessageProps) {
  return (
    <View style={styles.box}>
      <IconTile icon={icon} tone={tone} />
      <Announced role={tone === 'info' ? 'status' : 'alert'} size="body" bold align="center">
        {title}
      </Announced>
      <Text color="muted" align="center">
        {hint}
      </Text>
      {offer && <ActionButton {...offer} style={styles.offer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl, paddingHorizontal: space.md },
  offer: { marginTop: space.sm, minWidth: 140 },
});
