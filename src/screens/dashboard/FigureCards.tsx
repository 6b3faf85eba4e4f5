import Receipt from 'lucide-react-native/icons/receipt-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChangeLine } from '../../components/ChangeLine';
import { Figure } from '../../components/Figure';
import { flow } from '../../components/flow';
import { changeBetween } from '../../domain/change';
import type { Dashboard } from '../../types/dashboard';

type Figures = Pick<Dashboard, 'revenueMinor' | 'expensesMinor' | 'netIncomeMinor'>;
type Props = { figures: Figures; earlier: Figures | undefined; onPress(): void };

const CARDS = [
  { field: 'revenueMinor', label: 'reports.sections.revenue', icon: TrendingUp, tone: 'success', good: 'up' },
  { field: 'expensesMinor', label: 'reports.sections.expenses', icon: Receipt, tone: 'warning', good: 'down' },
  { field: 'netIncomeMinor', label: 'reports.results.netIncome', icon: Wallet, tone: 'info', good: 'up' },
] as const;

export const FigureCards = memo(function FigureCards({ figures, earlier, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <View style={flow.grid}>
      {CARDS.map(({ field, label, icon, tone, good }) => (
        <Card key={field} onPress={onPress} style={flow.gridCard}>
          <Figure icon={icon} tone={tone} label={t(label)} minor={figures[field]} leadsOn>
            {earlier && <ChangeLine change={changeBetween(earlier[field], figures[field], good)} align="start" />}
          </Figure>
        </Card>
      ))}
    </View>
  );
});
