import { useRuntime } from '../context/RuntimeContext';
import { useWording } from '../hooks/app';
import { describeFailure } from '../i18n/failures';
import { isFailure } from '../types/errors';
import { Callout, type Offer } from './Callout';

type Props = { error: unknown; onRetry(): void; title?: string };

/** What the user can do about a failure. Signing in again picks up a changed role. */
export function useRemedy(error: unknown, onRetry: () => void): Offer {
  const { t } = useWording();
  const { session } = useRuntime();
  return isFailure(error, 'forbidden', 'unauthorized')
    ? { label: t('session.signInAgain'), onPress: () => void session.askToSignIn() }
    : { label: t('common.retry'), onPress: onRetry };
}

export function FailureCallout({ error, onRetry, title }: Props) {
  const { t } = useWording();
  const remedy = useRemedy(error, onRetry);
  return (
    <Callout
      tone={isFailure(error, 'unconfirmed', 'notArrived') ? 'warning' : 'danger'}
      title={title}
      message={describeFailure(error, t)}
      offer={isFailure(error, 'refused') ? undefined : remedy}
    />
  );
}
