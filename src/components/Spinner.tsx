import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../context/LookContext';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useLook().colors.accent} />;
}
