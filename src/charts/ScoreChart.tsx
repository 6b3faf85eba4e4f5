import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { NO_FIGURE } from '../i18n/format';
import type { Tone } from '../theme';

type Props = { score: number | null; tone: Tone; caption: string; summary: string };

const RADIUS = 96;
const THICKNESS = 18;
const CENTRE = RADIUS + THICKNESS / 2;

function arc(fraction: number): string {
  const angle = Math.PI * (1 - fraction);
  return `M ${CENTRE - RADIUS} ${CENTRE} A ${RADIUS} ${RADIUS} 0 0 1 ${CENTRE + RADIUS * Math.cos(angle)} ${CENTRE - RADIUS * Math.sin(angle)}`;
}

/** A half-circle gauge from 0 to 100, which fills from the side where reading starts. */
export function ScoreChart({ score, tone, caption, summary }: Props) {
  const { colors, format, direction } = useLook();
  const stroke = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={summary} style={styles.gauge}>
      <View style={direction === 'rtl' && styles.mirrored}>
        <Svg width={2 * CENTRE} height={CENTRE + THICKNESS / 2}>
          <Path d={arc(1)} stroke={colors.border} {...stroke} />
          {score ? <Path d={arc(score / 100)} stroke={colors.tones[tone].solid} {...stroke} /> : null}
        </Svg>
      </View>
      <View style={styles.reading}>
        <Text size="hero" bold align="center" allowFontScaling={false}>
          {score === null ? NO_FIGURE : format.number(score)}
        </Text>
        <Text size="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  reading: { position: 'absolute', bottom: 0, start: 0, end: 0 },
});
