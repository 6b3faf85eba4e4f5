import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';

/** Asks for the phone's biometrics or passcode. Passing also passes the app's lock. */
export function useOwnerCheck(onPassed?: () => void) {
  const { t } = useTranslation();
  const { device, appLock } = useRuntime();
  const [isUnavailable, setUnavailable] = useState(false);

  const { run } = useAction(async () => {
    const result = await device.lock.authenticate({ title: t('lock.prompt'), cancel: t('common.cancel') });
    setUnavailable(result === 'unavailable');
    if (result !== 'passed') return;
    appLock.pass();
    onPassed?.();
  });
  return { check: () => run(), isUnavailable };
}
