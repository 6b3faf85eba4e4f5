import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { Chip } from '../components/Chip';
import { DayField } from '../components/DayField';
import { flow } from '../components/flow';
import { Text } from '../components/Text';
import { PERIOD_PRESETS, type PeriodChoice, type PeriodPreset } from '../domain/periods';
import { useRangeOf } from '../hooks/app';
import { nameOfPeriod } from '../i18n/reportWords';
import { Sheet } from './Sheet';

export type PeriodProps = {
  value: PeriodChoice;
  /** Only the period's last day matters. */
  isAsOf?: boolean;
  onChange(choice: PeriodChoice): void;
};

/** Every running period ends today, so one of them is enough. */
const AS_OF_PRESETS: readonly PeriodPreset[] = ['thisMonth', 'lastMonth', 'lastQuarter', 'lastYear'];

export function PeriodModal({ value, isAsOf = false, onChange, onClose }: PeriodProps & { onClose(): void }) {
  const { t } = useTranslation();
  const rangeOf = useRangeOf();
  const [custom, setCustom] = useState(() => rangeOf(value === 'allTime' ? 'thisMonth' : value));
  const { to } = custom;
  const from = isAsOf ? to : (custom.from ?? to);

  function choose(choice: PeriodChoice): void {
    onChange(choice);
    onClose();
  }

  return (
    <Sheet
      title={t(isAsOf ? 'periods.date' : 'periods.period')}
      onClose={onClose}
      actions={<ActionButton label={t('periods.apply')} disabled={to < from} onPress={() => choose({ from, to })} />}
    >
      <View style={flow.wrap}>
        {(isAsOf ? AS_OF_PRESETS : PERIOD_PRESETS).map((preset) => (
          <Chip
            key={preset}
            label={nameOfPeriod(preset, isAsOf, t)}
            isSelected={preset === value}
            onPress={() => choose(preset)}
          />
        ))}
      </View>
      <Text bold>{t(isAsOf ? 'periods.customDay' : 'periods.customRange')}</Text>
      {!isAsOf && (
        <DayField
          label={t('periods.from')}
          value={from}
          onChange={(day) => setCustom((range) => ({ ...range, from: day }))}
        />
      )}
      <DayField
        label={t(isAsOf ? 'periods.asOfLabel' : 'periods.to')}
        value={to}
        error={to < from ? t('periods.endsBeforeStart') : undefined}
        onChange={(day) => setCustom((range) => ({ ...range, to: day }))}
      />
    </Sheet>
  );
}
