import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { flow } from '../components/flow';
import { SheetContext } from '../context/ScreenContext';

/** Where sheets are drawn. Android's screen reader would otherwise wander into the page behind one. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const noteOpen = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={noteOpen}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={flow.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetContext>
  );
}
