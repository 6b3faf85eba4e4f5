import { memo } from 'react';
import { ScoreChart } from '../../charts/ScoreChart';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { GRADE_FLOORS, gradeOf, healthScore, type Grade } from '../../domain/score';
import { useWording } from '../../hooks/app';
import type { Tone } from '../../theme';
import type { Ratios } from '../../types/statistics';
import type { Day } from '../../types/wire';

export const GRADE_TONES: Record<Grade, Tone> = { healthy: 'success', watch: 'warning', weak: 'danger' };

export const ScoreCard = memo(function ScoreCard({ ratios, asOf }: { ratios: Ratios; asOf: Day }) {
  const { t, format } = useWording();
  const score = healthScore(ratios);
  const grade = score === null ? null : gradeOf(score);
  const tone = grade ? GRADE_TONES[grade] : 'neutral';
  const verdict = grade && t(`statistics.grades.${grade}`);

  return (
    <Card title={t('statistics.score')} accessory={verdict && <Pill tone={tone} label={verdict} />}>
      <ScoreChart
        score={score}
        tone={tone}
        caption={t('statistics.outOf', { top: 100 })}
        summary={verdict ? t('statistics.scoreSummary', { score, top: 100, verdict }) : t('statistics.noScore')}
      />
      <Text size="caption" color="muted" align="center">
        {grade ? t('statistics.scoreKey', { ...GRADE_FLOORS, day: format.day(asOf) }) : t('statistics.noScore')}
      </Text>
    </Card>
  );
});
