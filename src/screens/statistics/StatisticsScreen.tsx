import { useTranslation } from 'react-i18next';
import { Later } from '../../components/Later';
import { useStatistics } from '../../hooks/reports';
import { DetailPage } from '../../templates/DetailPage';
import { Loaded } from '../../templates/ReadStates';
import { InsightCards } from './InsightCards';
import { RatioCards } from './RatioCards';
import { ScoreCard } from './ScoreCard';
import { TrendCard } from './TrendCard';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const statistics = useStatistics();
  return (
    <DetailPage heading={{ eyebrow: t('statistics.eyebrow'), title: t('tabs.Statistics') }}>
      <Loaded read={statistics}>
        {({ snapshot: { ratios, asOf }, revenue, insights }) => (
          <>
            <ScoreCard ratios={ratios} asOf={asOf} />
            <RatioCards ratios={ratios} />
            <Later>
              <TrendCard revenue={revenue} asOf={asOf} />
              <InsightCards insights={insights} />
            </Later>
          </>
        )}
      </Loaded>
    </DetailPage>
  );
}
