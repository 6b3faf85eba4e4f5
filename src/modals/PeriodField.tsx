import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { PickerField } from '../components/PickerField';
import { useWording } from '../hooks/app';
import { describeRange, nameOfPeriod } from '../i18n/reportWords';
import type { OpenRange } from '../types/wire';
import { PeriodModal, type PeriodProps } from './PeriodModal';

/** `range` is the days that the figures on show really cover. */
export const PeriodField = memo(function PeriodField({
  range,
  value,
  isAsOf = false,
  onChange,
}: PeriodProps & { range: OpenRange }) {
  const wording = useWording();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        name={wording.t(isAsOf ? 'periods.date' : 'periods.period')}
        icon={CalendarDays}
        value={nameOfPeriod(value, isAsOf, wording.t)}
        detail={describeRange(range, isAsOf, wording)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeriodModal value={value} isAsOf={isAsOf} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
});
