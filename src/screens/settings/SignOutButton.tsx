import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isUnconfirmed } from '../../domain/entryForm';
import { ConfirmModal } from '../../modals/ConfirmModal';

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { desk } = useWorkspace();
  const [isAsking, setAsking] = useState(false);
  const unsent = desk.countUnsent();
  const isAnyInDoubt =
    desk.entryDrafts.getState().items.some(isUnconfirmed) ||
    desk.leaveDrafts.getState().items.some(({ attempt }) => attempt);

  return (
    <>
      <ActionButton kind="dangerOutline" label={t('settings.signOut')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmModal
          title={t('settings.signOutQuestion')}
          message={t('settings.signOutConsequence')}
          confirmLabel={t('settings.signOut')}
          isDestructive
          onConfirm={() => void session.signOut()}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && <Callout tone="warning" message={t('settings.unsentDrafts', { count: unsent })} />}
          {isAnyInDoubt && <Callout tone="warning" message={t('settings.unconfirmedDrafts')} />}
        </ConfirmModal>
      )}
    </>
  );
}
