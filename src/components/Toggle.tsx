import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius } from '../theme';
import { flow } from './flow';
import { Tappable } from './Tappable';
import { TwoLines } from './TwoLines';

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): void };

/** Drawn here because the phone's own switch follows the system's direction, not the app's. */
export function Toggle({ label, hint, value, onChange }: Props) {
  const { colors } = useLook();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={flow.looseRow}
    >
      <TwoLines title={label} detail={hint} style={flow.fill} />
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.inputBorder }]}>
        <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.onPrimary }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  on: { alignSelf: 'flex-end' },
});
