import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFieldBox } from '../../components/FieldFrame';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Tappable } from '../../components/Tappable';
import { TwoLines } from '../../components/TwoLines';
import { useLook } from '../../context/LookContext';
import type { PeriodChoice } from '../../domain/periods';
import { useRangeOf, useWording } from '../../hooks/app';
import { describeRange, nameOfPeriod } from '../../i18n/reportWords';
import { PeriodModal } from '../../modals/PeriodModal';
import { sizes, space } from '../../theme';
import { ENTRY_STATUSES, type EntryStatus } from '../../types/journal';

type StatusProps = { status: EntryStatus | undefined; onStatus(status: EntryStatus | undefined): void };
type Props = StatusProps & {
  period: PeriodChoice;
  onPeriod(period: PeriodChoice): void;
  typed: string;
  onTyped(text: string): void;
};

export const JournalFilters = memo(function JournalFilters({
  status,
  onStatus,
  period,
  onPeriod,
  typed,
  onTyped,
}: Props) {
  const wording = useWording();
  const { t } = wording;
  const rangeOf = useRangeOf();
  const [isPicking, setPicking] = useState(false);
  const box = useFieldBox(false, period !== 'allTime');

  return (
    <>
      <View style={flow.row}>
        <View style={flow.fill}>
          <SearchField
            label={t('journal.search')}
            placeholder={t('journal.searchPlaceholder')}
            value={typed}
            onChange={onTyped}
          />
        </View>
        <Tappable aria-label={t('journal.dateRange')} onPress={() => setPicking(true)} style={box}>
          <Glyph icon={CalendarDays} color={period === 'allTime' ? 'secondary' : 'accent'} />
        </Tappable>
      </View>
      <StatusChips status={status} onStatus={onStatus} />
      {period !== 'allTime' && (
        <View style={flow.row}>
          <TwoLines title={nameOfPeriod(period, false, t)} detail={describeRange(rangeOf(period), false, wording)} />
          <IconButton icon={X} label={t('journal.clearDates')} onPress={() => onPeriod('allTime')} />
        </View>
      )}
      {isPicking && <PeriodModal value={period} onChange={onPeriod} onClose={() => setPicking(false)} />}
    </>
  );
});

const StatusChips = memo(function StatusChips({ status, onStatus }: StatusProps) {
  const { t, windowWidth } = useLook();
  // Wide enough that three make a row, and the six fill two rows evenly.
  const minWidth = (Math.min(windowWidth, sizes.pane) - 2 * space.md) / 4;
  return (
    <View style={flow.wrap}>
      {[undefined, ...ENTRY_STATUSES].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={t(`journal.status.${option ?? 'all'}`)}
          isSelected={option === status}
          onPress={() => onStatus(option)}
          minWidth={minWidth}
        />
      ))}
    </View>
  );
});
