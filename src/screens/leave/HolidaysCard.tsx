import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { upcomingHolidays } from '../../domain/leave';
import { useToday, useWording } from '../../hooks/app';

const SHOWN = 5;

export function HolidaysCard() {
  const { t, format } = useWording();
  const upcoming = upcomingHolidays(useWorkspace().company, useToday()).slice(0, SHOWN);
  if (upcoming.length === 0) return null;

  return (
    <Card flush title={t('leave.holidays')}>
      {upcoming.map(({ holiday, range }) => (
        <AmountRow key={range.from + holiday.name} ruled title={format.name(holiday)}>
          <Text color="secondary" align="end">
            {format.range(range)}
          </Text>
        </AmountRow>
      ))}
    </Card>
  );
}
