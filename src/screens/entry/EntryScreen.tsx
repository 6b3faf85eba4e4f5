import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { flow } from '../../components/flow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { usePrefetchForReview } from '../../hooks/journal';
import type { ScreenProps } from '../../navigation/routes';
import { EntryPane } from './EntryPane';

export function EntryScreen({ navigation, route }: ScreenProps<'Entry'>) {
  const { t } = useTranslation();
  const { id, listed, queue = [] } = route.params;
  const position = queue.findIndex((entry) => entry.id === id) + 1;
  const next = position > 0 ? queue[position] : undefined;
  usePrefetchForReview(next);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const moveOn = () => (next ? navigation.setParams({ id: next.id, listed: next }) : leave());
  const progress = t('approvals.position', { position, total: queue.length });

  return (
    <EntryPane key={id} id={id} listed={listed} onDeleted={leave} onDecided={position > 0 ? moveOn : undefined}>
      {position > 0 && (
        <View style={flow.looseRow}>
          <Text bold color="secondary">
            {progress}
          </Text>
          <View style={flow.fill}>
            <ProgressBar label={progress} fraction={position / queue.length} />
          </View>
          {next && <ActionButton kind="link" label={t('approvals.skip')} onPress={moveOn} />}
        </View>
      )}
    </EntryPane>
  );
}
