import { useIsFetching } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { Announced } from '../components/Announced';
import { flow } from '../components/flow';
import { Glyph } from '../components/Glyph';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useIsOnline, useWording } from '../hooks/app';
import { space } from '../theme';

/** `fetchedAt` is the time of the oldest data on the screen, where it has any. */
export function OfflineBanner({ fetchedAt }: { fetchedAt: number | null }) {
  const { t, format } = useWording();
  const { paint } = useLook();
  const { desk } = useWorkspace();
  const isOnline = useIsOnline();
  const time = fetchedAt === null ? null : format.recentMoment(new Date(fetchedAt));

  if (isOnline) return time && fetchedAt && fetchedAt < desk.openedAt ? <UpdatingMark time={time} /> : null;
  return (
    <View style={[flow.row, styles.banner, paint.warning]}>
      <Glyph icon={WifiOff} color="warning" />
      <View style={flow.fill}>
        <Announced role="status" bold color="warning" maxFontSizeMultiplier={1.3}>
          {time ? t('offline.asOf', { time }) : t('offline.title')}
        </Announced>
        <Text size="caption" color="warning" maxFontSizeMultiplier={1.3}>
          {t('offline.whatIsOff')}
        </Text>
      </View>
      {time ? <ActionButton kind="link" label={t('common.retry')} onPress={desk.connection.probeNow} /> : null}
    </View>
  );
}

/** Marks a saved copy while its fresh figures are on their way. */
function UpdatingMark({ time }: { time: string }) {
  const { t } = useWording();
  const { paint } = useLook();
  if (useIsFetching({ type: 'active' }) === 0) return null;
  return (
    <View style={[styles.banner, paint.info]}>
      <Announced role="status" size="caption" color="info" align="center">
        {t('offline.updating', { time })}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.xs, borderBottomWidth: 1 },
});
