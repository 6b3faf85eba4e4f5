import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TwoLines } from '../../components/TwoLines';
import { useLook } from '../../context/LookContext';
import { gradeOf, MAX_POINTS, pointsFor, RATIO_NAMES } from '../../domain/score';
import { useWording } from '../../hooks/app';
import type { RatioName, Ratios } from '../../types/statistics';
import { describePoints, formatRatio, RatioModal } from './RatioModal';
import { GRADE_TONES } from './ScoreCard';

export const RatioCards = memo(function RatioCards({ ratios }: { ratios: Ratios }) {
  const { t, format } = useWording();
  const { fontScale } = useLook();
  const [opened, setOpened] = useState<RatioName>();

  return (
    <View style={flow.grid}>
      {RATIO_NAMES.map((name) => {
        const points = pointsFor(name, ratios[name]);
        const share = (points ?? 0) / MAX_POINTS;
        return (
          <Card
            key={name}
            onPress={() => setOpened(name)}
            style={[flow.gridCard, fontScale < ONE_COLUMN_FROM && styles.half]}
          >
            <TwoLines
              title={t(`statistics.aspects.${name}`)}
              detail={t(`statistics.ratios.${name}`)}
              style={styles.name}
            />
            <View style={flow.tight}>
              <Text size="title" bold>
                {formatRatio(name, ratios[name], format)}
              </Text>
              <View aria-hidden>
                <ProgressBar
                  label={describePoints(points, t)}
                  fraction={share}
                  tone={GRADE_TONES[gradeOf(share * 100)]}
                />
              </View>
              <Text size="caption" color="muted">
                {describePoints(points, t)}
              </Text>
            </View>
          </Card>
        );
      })}
      {opened && <RatioModal name={opened} value={ratios[opened]} onClose={() => setOpened(undefined)} />}
    </View>
  );
});

const ONE_COLUMN_FROM = 1.3;

const styles = StyleSheet.create({ half: { width: '40%' }, name: { flexGrow: 1 } });
