import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FailureCallout, useRemedy } from '../components/FailureCallout';
import { LoadingBlocks } from '../components/LoadingBlocks';
import { PageMessage } from '../components/PageMessage';
import { useIsOnline, useWording } from '../hooks/app';
import { useShowDataTime } from '../hooks/reads';
import { describeFailure } from '../i18n/failures';
import { gotNoAnswer, isFailure } from '../types/errors';
import type { Read } from '../types/read';

type Props = { read: Read<unknown> };

/** Stands in place of data that has not come: loading, offline or an error. */
export function MissingData({ read: { error, retry } }: Props) {
  const { t } = useWording();
  const offer = useRemedy(error, retry);

  if (!error) return <LoadingBlocks />;
  if (gotNoAnswer(error)) {
    const hint = isFailure(error, 'timeout') ? t('failures.timeout') : t('offline.neverSeen');
    return <PageMessage icon={WifiOff} tone="warning" title={t('offline.needsConnection')} hint={hint} offer={offer} />;
  }
  if (isFailure(error, 'forbidden')) {
    return (
      <PageMessage
        icon={Lock}
        tone="danger"
        title={t('failures.forbidden')}
        hint={t('session.roleMayHaveChanged')}
        offer={offer}
      />
    );
  }
  return (
    <PageMessage
      icon={CircleAlert}
      tone="danger"
      title={t('common.couldNotLoad')}
      hint={describeFailure(error, t)}
      offer={offer}
    />
  );
}

/** Stands above data, and says so when it could not be brought up to date. Offline, the banner says that. */
export function DataAge({ read }: Props) {
  const { t, format } = useWording();
  const isOnline = useIsOnline();
  useShowDataTime(read);

  if (!read.error || read.fetchedAt === null || read.data === undefined || (gotNoAnswer(read.error) && !isOnline))
    return null;
  const title = t('common.notUpdatedSince', { time: format.recentMoment(new Date(read.fetchedAt)) });
  return <FailureCallout title={title} error={read.error} onRetry={read.retry} />;
}

/** A read's data, or whichever state stands in its place. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }) {
  return (
    <>
      <DataAge read={read} />
      {read.data === undefined ? <MissingData read={read} /> : children(read.data)}
    </>
  );
}
