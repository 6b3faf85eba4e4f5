import { useWording } from '../hooks/app';
import type { Folding } from '../hooks/useFolding';
import { Chip } from './Chip';

export function FoldAllChip({ folding: { isAllOpen, setAll } }: { folding: Folding }) {
  const { t } = useWording();
  return <Chip label={t(isAllOpen ? 'common.collapseAll' : 'common.expandAll')} onPress={() => setAll(!isAllOpen)} />;
}
