import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, CardNote } from '../../components/Card';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLook } from '../../context/LookContext';
import { dateOfMoment } from '../../domain/days';
import { useWording } from '../../hooks/app';
import { sizes } from '../../theme';
import type { Activity } from '../../types/dashboard';

type Props = { activity: Activity[]; onOpenEntry(id: string): void };

const SHOWN = 10;

export const ActivityCard = memo(function ActivityCard({ activity, onOpenEntry }: Props) {
  const { t, format } = useWording();
  const { paint } = useLook();

  return (
    <Card flush title={t('dashboard.activity')}>
      {activity.slice(0, SHOWN).map(({ id, kind, refId, summary, at }) => {
        const open = kind.startsWith('entry.') ? () => onOpenEntry(refId) : undefined;
        const Row = open ? Tappable : View;
        return (
          <Row key={id} onPress={open} style={[flow.row, flow.inset, paint.ruled]}>
            <View style={flow.fill}>
              <Text>{summary}</Text>
              <Text size="caption" color="muted">
                {format.moment(dateOfMoment(at))}
              </Text>
            </View>
            {open && <Glyph icon={ChevronRight} color="muted" size={sizes.smallIcon} mirrors />}
          </Row>
        );
      })}
      {activity.length === 0 && <CardNote>{t('dashboard.noActivity')}</CardNote>}
    </Card>
  );
});
