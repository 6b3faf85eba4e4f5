import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Landmark from 'lucide-react-native/icons/landmark';
import ListTree from 'lucide-react-native/icons/list-tree';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import type { TabProps } from '../../navigation/routes';
import { DetailPage } from '../../templates/DetailPage';
import { REPORT_KINDS, type ReportKind } from '../../types/reports';

const ICONS: Record<ReportKind, LucideIcon> = {
  'trial-balance': Scale,
  'income-statement': TrendingUp,
  'balance-sheet': Landmark,
  'cash-flow': ArrowLeftRight,
};

export function ReportsScreen({ navigation }: TabProps<'Reports'>) {
  const { t } = useTranslation();
  return (
    <DetailPage heading={{ eyebrow: t('journal.eyebrow'), title: t('tabs.Reports') }}>
      <Card flush title={t('reports.statements')}>
        {REPORT_KINDS.map((kind) => (
          <LinkRow
            key={kind}
            ruled
            icon={ICONS[kind]}
            title={t(`reports.names.${kind}`)}
            detail={t(`reports.purposes.${kind}`)}
            onPress={() => navigation.navigate('Report', { kind })}
          />
        ))}
      </Card>
      <Card flush>
        <LinkRow
          icon={ListTree}
          tone="success"
          title={t('accounts.title')}
          detail={t('accounts.purpose')}
          onPress={() => navigation.navigate('Accounts')}
        />
      </Card>
    </DetailPage>
  );
}
