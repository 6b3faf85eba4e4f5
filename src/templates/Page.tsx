import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from '../components/flow';
import type { Heading } from '../components/PageHeading';
import { Snackbar } from '../components/Snackbar';
import { useLook } from '../context/LookContext';
import { ScreenFocusContext } from '../context/ScreenContext';
import { sizes, space } from '../theme';

export type PageProps = {
  heading: Heading;
  /** Pinned at the bottom, above the keyboard. */
  actions?: ReactNode;
  /** Floats over the end corner. */
  floating?: ReactNode;
};

/** Of two pages side by side, only one shows the snackbar. */
export const SidePaneContext = createContext(false);

export function Page({ actions, floating, children }: Omit<PageProps, 'heading'> & { children: ReactNode }) {
  const { paint } = useLook();
  const showsSnackbar = use(ScreenFocusContext) && !use(SidePaneContext);

  return (
    <View style={flow.fill}>
      <View style={flow.fill}>
        {children}
        <View style={[pageStyles.column, styles.overlay]}>
          {floating}
          {showsSnackbar && <Snackbar />}
        </View>
      </View>
      {actions ? (
        <View style={[styles.actionBar, paint.surface]}>
          <View style={[pageStyles.column, styles.actions]}>{actions}</View>
        </View>
      ) : null}
    </View>
  );
}

export const pageStyles = StyleSheet.create({
  /** On a wide screen a page keeps a readable width. */
  column: { width: '100%', maxWidth: sizes.page, alignSelf: 'center', paddingHorizontal: space.md },
  top: { paddingTop: space.md, paddingBottom: space.ms, gap: space.ms },
  bottom: { paddingTop: space.ms, paddingBottom: space.xl, gap: space.ms },
  clearOfFloating: { paddingBottom: 88 },
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: space.md,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  actionBar: { borderTopWidth: 1 },
  actions: { paddingVertical: space.ms, gap: space.sm },
});
