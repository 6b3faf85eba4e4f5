import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, type Tone } from '../theme';

type Props = { label: string; fraction: number; tone?: Tone };

export function ProgressBar({ label, fraction, tone = 'info' }: Props) {
  const { colors } = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
