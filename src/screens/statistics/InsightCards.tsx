import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TONE_ICONS } from '../../components/Callout';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import type { Insight } from '../../types/statistics';

const MOST_SEVERE_FIRST: [Insight['severity'], Tone][] = [
  ['critical', 'danger'],
  ['warning', 'warning'],
  ['info', 'info'],
];

export const InsightCards = memo(function InsightCards({ insights }: { insights: Insight[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" size="body" bold>
        {t('statistics.insights')}
      </Text>
      {insights.length === 0 && (
        <Card>
          <Text color="muted">{t('statistics.noInsights')}</Text>
        </Card>
      )}
      {MOST_SEVERE_FIRST.map(([severity, tone]) =>
        insights
          .filter((insight) => insight.severity === severity)
          .map(({ title, body }, index) => (
            <Card key={index}>
              <View testID="insight" style={flow.looseRow}>
                <IconTile icon={TONE_ICONS[tone]} tone={tone} />
                <View style={flow.fill}>
                  <Text size="caption" bold color={tone}>
                    {t(`statistics.severities.${severity}`)}
                  </Text>
                  <Text bold>{title}</Text>
                </View>
              </View>
              <Text color="secondary">{body}</Text>
            </Card>
          )),
      )}
    </>
  );
});
