import { PixelRatio, StyleSheet } from 'react-native';
import { space } from '../theme';

/** The few arrangements that every screen is made of. */
export const flow = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.ms },
  tight: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  looseRow: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.ms },
  // On iOS, Paper's card passes a width to its outer layer, and not a flex basis.
  gridCard: { flexGrow: 1, flexShrink: 1, width: 320 },
  /** A `lead` and a `trail` side by side. Where they do not fit, the trail takes its own line. */
  spread: { flexDirection: 'row', alignItems: 'center', alignContent: 'center', flexWrap: 'wrap', columnGap: space.ms },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * PixelRatio.getFontScale() },
  trail: { marginStart: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
  start: { alignSelf: 'flex-start' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  inset: { paddingHorizontal: space.md, paddingVertical: space.ms },
});
