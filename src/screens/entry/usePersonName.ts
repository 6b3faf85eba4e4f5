import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../context/WorkspaceContext';

/** Never a raw id. */
export function usePersonName(): (id: string, name?: string | null) => string {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  return (id, name) => (id === member.userId ? t('entry.you') : name?.trim() || t('entry.colleague'));
}
