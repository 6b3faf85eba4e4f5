import { RefreshControl } from 'react-native-gesture-handler';
import { useLook } from '../context/LookContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useAction } from '../hooks/useAction';

export function usePullToRefresh() {
  const { colors } = useLook();
  const reload = useAction(useWorkspace().desk.figures.reload);
  return (
    <RefreshControl
      refreshing={reload.isRunning}
      onRefresh={() => reload.run()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
