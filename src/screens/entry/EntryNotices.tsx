import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useWorkspace } from '../../context/WorkspaceContext';
import { needsAnotherApprover } from '../../domain/entryActions';
import { useEntryRights } from '../../hooks/journal';
import type { Navigation } from '../../navigation/routes';
import type { Entry } from '../../types/journal';

/** Why the entry stands as it does, and why an action that the user expects is not there. */
export function EntryNotices({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const { replacementId, hasUnsentEdits } = useEntryRights()(entry);

  return (
    <>
      {entry.status === 'rejected' && entry.rejectReason ? (
        <Callout tone="danger" title={t('entry.rejectReason')} message={entry.rejectReason} />
      ) : null}
      {replacementId !== undefined && (
        <Callout
          tone="info"
          message={t('entry.replaced')}
          offer={{ label: t('entry.openCorrection'), onPress: () => navigation.push('Entry', { id: replacementId }) }}
        />
      )}
      {hasUnsentEdits && <Callout tone="info" message={t('entry.hasUnsentEdits')} />}
      {needsAnotherApprover(entry, member) && <Callout tone="info" message={t('entry.ownEntry')} />}
    </>
  );
}
