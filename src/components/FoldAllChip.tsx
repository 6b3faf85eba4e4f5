import { useTranslation } from 'react-i18next';
import type { Folding } from '../hooks/useFolding';
import { Chip } from './Chip';

export function FoldAllChip({ folding: { isAllOpen, setAll } }: { folding: Folding }) {
  const { t } = useTranslation();
  return <Chip label={t(isAllOpen ? 'common.collapseAll' : 'common.expandAll')} onPress={() => setAll(!isAllOpen)} />;
}
