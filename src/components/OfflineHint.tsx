import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/app';
import { Text } from './Text';

/** Says why the buttons beside it are disabled. */
export function OfflineHint() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Text size="caption" color="warning" align="center">
      {t('offline.actionNeedsConnection')}
    </Text>
  );
}
