import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius, space, type Tone } from '../theme';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const { paint } = useLook();
  return (
    <View style={[styles.pill, paint[tone]]}>
      <Text size="caption" bold color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.round,
    borderWidth: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    maxWidth: '100%',
  },
});
