import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLook } from '../context/LookContext';
import { useRuntime } from '../context/RuntimeContext';
import { radius, sizes } from '../theme';
import { Announced } from './Announced';
import { flow } from './flow';

export const Snackbar = memo(function Snackbar() {
  const { t, colors } = useLook();
  const { notices } = useRuntime();
  const { notice } = useStore(notices);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(notices.dismiss, notice.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  return (
    <View style={[styles.bar, flow.inset, { backgroundColor: colors.text }]}>
      <Announced role="status" style={{ color: colors.surface }}>
        {notice.message(t)}
      </Announced>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
