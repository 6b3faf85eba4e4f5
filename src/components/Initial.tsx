import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { radius } from '../theme';
import { flow } from './flow';
import { Text } from './Text';

export function Initial({ name, size }: { name: string; size: number }) {
  const { paint } = useLook();
  return (
    <View aria-hidden style={[styles.circle, flow.centred, paint.tint, { width: size, height: size }]}>
      <Text bold color="accent" allowFontScaling={false}>
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radius.round } });
