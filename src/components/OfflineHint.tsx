import { useIsOnline, useWording } from '../hooks/app';
import { Text } from './Text';

/** Says why the buttons beside it are disabled. */
export function OfflineHint() {
  const { t } = useWording();
  return useIsOnline() ? null : (
    <Text size="caption" color="warning" align="center">
      {t('offline.actionNeedsConnection')}
    </Text>
  );
}
