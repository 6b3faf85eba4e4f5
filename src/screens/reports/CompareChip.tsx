import { memo, useState } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { COMPARISONS, type Comparison, type PeriodChoice } from '../../domain/periods';
import { comparedReportRange, isAsOfReport } from '../../domain/reportPeriods';
import { useWording } from '../../hooks/app';
import { describeRange } from '../../i18n/reportWords';
import { Sheet } from '../../modals/Sheet';
import type { ReportKind } from '../../types/reports';
import type { OpenRange } from '../../types/wire';

type Props = {
  kind: ReportKind;
  period: PeriodChoice;
  range: OpenRange;
  value: Comparison;
  onChange(comparison: Comparison): void;
};

export const CompareChip = memo(function CompareChip({ kind, period, range, value, onChange }: Props) {
  const wording = useWording();
  const { t } = wording;
  const [isOpen, setOpen] = useState(false);

  function choiceRow(comparison: Comparison) {
    const earlier = comparedReportRange(kind, period, range, comparison);
    const choose = () => {
      setOpen(false);
      onChange(comparison);
    };
    return (
      <ChoiceRow
        key={comparison}
        title={t(`reports.comparisons.${comparison}`)}
        detail={earlier ? describeRange(earlier, isAsOfReport(kind), wording) : undefined}
        isChosen={comparison === value}
        onPress={choose}
      />
    );
  }

  return (
    <>
      <Chip label={t('reports.compare')} isSelected={value !== 'none'} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('reports.compareWith')} onClose={() => setOpen(false)}>
          {COMPARISONS.map(choiceRow)}
        </Sheet>
      )}
    </>
  );
});
