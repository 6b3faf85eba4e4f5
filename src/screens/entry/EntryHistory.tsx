import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { Text } from '../../components/Text';
import { TwoLines } from '../../components/TwoLines';
import { useLook } from '../../context/LookContext';
import { dateOfMoment } from '../../domain/days';
import { useWording } from '../../hooks/app';
import { radius, space, type Tone } from '../../theme';
import type { EntryEvent } from '../../types/journal';
import { usePersonName } from './usePersonName';

const TONES: Record<EntryEvent['action'], Tone> = {
  created: 'neutral',
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  posted: 'success',
};

export const EntryHistory = memo(function EntryHistory({ events }: { events: EntryEvent[] }) {
  const { t, format } = useWording();
  const { colors } = useLook();
  const nameOf = usePersonName();
  if (events.length === 0) return null;

  return (
    <Card title={t('entry.history')}>
      {events.map(({ id, action, actorId, actorName, at, note }) => (
        <View key={id} style={styles.event}>
          <View style={[styles.dot, { backgroundColor: colors.tones[TONES[action]].solid }]} />
          <View style={flow.fill}>
            <TwoLines
              title={t(`entry.events.${action}`)}
              detail={format.facts(nameOf(actorId, actorName), format.moment(dateOfMoment(at)))}
              style={null}
            />
            {note ? <Text color="secondary">{note}</Text> : null}
          </View>
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.ms },
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: radius.round },
});
