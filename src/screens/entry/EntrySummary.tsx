import { memo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { Text } from '../../components/Text';
import { useWording } from '../../hooks/app';
import type { Entry } from '../../types/journal';
import { usePersonName } from './usePersonName';

export const EntrySummary = memo(function EntrySummary({ entry }: { entry: Entry }) {
  const { t, format } = useWording();
  const nameOf = usePersonName();
  return (
    <Card>
      <View>
        <Amount minor={entry.totalMinor} size="large" align="start" />
        <Text size="body" color={entry.memo ? 'secondary' : 'muted'} selectable>
          {entry.memo || t('journal.noMemo')}
        </Text>
      </View>
      <View style={flow.tight}>
        <Fact label={t('periods.date')}>{format.day(entry.date)}</Fact>
        <Fact label={t('entry.author')}>{nameOf(entry.createdBy, entry.createdByName)}</Fact>
      </View>
    </Card>
  );
});
