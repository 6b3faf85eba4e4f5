import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { useRuntime } from '../../context/RuntimeContext';
import { useOwnerCheck } from '../../hooks/useOwnerCheck';
import { WelcomePage } from '../../templates/WelcomePage';

export function LockScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { check, isUnavailable } = useOwnerCheck();
  const askAtOnce = useEffectEvent(check);

  useEffect(() => {
    Keyboard.dismiss();
    askAtOnce();
  }, []);

  return (
    <WelcomePage title={t('lock.title')} hint={t('lock.hint')}>
      {isUnavailable && <Callout tone="warning" message={t('lock.unavailable')} />}
      <ActionButton icon={LockOpen} label={t('lock.unlock')} onPress={check} />
      <ActionButton kind="link" label={t('lock.usePassword')} onPress={() => void session.askToSignIn()} />
    </WelcomePage>
  );
}
