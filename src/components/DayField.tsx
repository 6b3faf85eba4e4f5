import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { useLook } from '../context/LookContext';
import { useRuntime } from '../context/RuntimeContext';
import { useToday } from '../hooks/app';
import type { Day } from '../types/wire';
import { FieldFrame, useFieldBox } from './FieldFrame';
import { flow } from './flow';
import { Glyph } from './Glyph';
import { Text } from './Text';

type Props = { label: string; error?: string; value: Day | null; onChange(day: Day): void };

export function DayField({ label, error, value, onChange }: Props) {
  const { t, format, language, isDark } = useLook();
  const { DateInput } = useRuntime().device;
  const valueText = value ? format.day(value) : t('periods.chooseDay');
  const box = useFieldBox(Boolean(error));

  return (
    <FieldFrame label={label} error={error}>
      <DateInput {...{ label, valueText, value, language, isDark, onChange }} today={useToday()}>
        <View style={box}>
          <Glyph icon={CalendarDays} color="muted" />
          <View style={[flow.fill, flow.spread]}>
            <Text size="body" color={value ? 'text' : 'muted'} style={flow.shrink}>
              {valueText}
            </Text>
            {value ? (
              <Text color="muted" style={flow.trail}>
                {format.weekday(value)}
              </Text>
            ) : null}
          </View>
        </View>
      </DateInput>
    </FieldFrame>
  );
}
