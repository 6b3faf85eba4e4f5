import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { flow } from '../components/flow';
import { useLook } from '../context/LookContext';
import { DataTimeContext, ScreenFocusContext } from '../context/ScreenContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { OfflineBanner } from './OfflineBanner';
import { RecoveryBoundary } from './RecoveryBoundary';

/** Around every screen of a company. A screen starts afresh in another company, once it is looked at. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { paint } = useLook();
  const { company } = useWorkspace();
  const isFocused = useIsFocused();
  // The screens that come and go catch up after the move has been drawn.
  const isWatched = useDeferredValue(isFocused);
  const [shownCompanyId, setShownCompanyId] = useState(company.id);
  if (isFocused && shownCompanyId !== company.id) setShownCompanyId(company.id);

  const [dataTimes, setDataTimes] = useState<{ at: number }[]>([]);
  const showDataTime = useCallback((at: number) => {
    const time = { at };
    setDataTimes((times) => [...times, time]);
    return () => setDataTimes((times) => times.filter((other) => other !== time));
  }, []);

  return (
    <View style={[flow.fill, paint.page]}>
      {isFocused && (
        <OfflineBanner fetchedAt={dataTimes.length > 0 ? Math.min(...dataTimes.map(({ at }) => at)) : null} />
      )}
      <ScreenFocusContext value={isWatched}>
        <DataTimeContext value={showDataTime}>
          {shownCompanyId === company.id && <RecoveryBoundary key={company.id}>{children}</RecoveryBoundary>}
        </DataTimeContext>
      </ScreenFocusContext>
    </View>
  );
}
