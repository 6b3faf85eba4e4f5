import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { MARK } from '../config/mark';
import { useLook } from '../context/LookContext';
import { radius } from '../theme';
import { flow } from './flow';

export function BrandMark() {
  const { colors, paint } = useLook();
  return (
    <View aria-hidden style={[styles.circle, flow.centred, paint.info]}>
      <Svg width={48} height={48} viewBox={MARK.viewBox}>
        {MARK.paths.map((path) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={MARK.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', width: 84, height: 84, borderRadius: radius.round, borderWidth: 1 },
});
