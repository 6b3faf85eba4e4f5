import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { ConfirmModal } from './ConfirmModal';

type Props = { isUnconfirmed: boolean; onDiscard(): void };

/** Typed text is never thrown away without a question. */
export function DiscardButton({ isUnconfirmed, onDiscard }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton kind="link" label={t('drafts.discard')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmModal
          title={t('drafts.discardTitle')}
          message={t(isUnconfirmed ? 'drafts.discardUnconfirmed' : 'drafts.discardMessage')}
          confirmLabel={t('drafts.discard')}
          isDestructive
          onConfirm={() => {
            setAsking(false);
            onDiscard();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
