import { ActivityIndicator } from 'react-native';
import { useLook } from '../context/LookContext';
import { useWording } from '../hooks/app';

export function Spinner() {
  const { t } = useWording();
  return <ActivityIndicator aria-label={t('common.loading')} color={useLook().colors.accent} />;
}
