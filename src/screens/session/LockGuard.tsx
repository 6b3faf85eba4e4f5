import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandMark } from '../../components/BrandMark';
import { flow } from '../../components/flow';
import { useLook } from '../../context/LookContext';
import { useRuntime } from '../../context/RuntimeContext';
import { usePreferences } from '../../hooks/app';
import { ignore } from '../../lib/tasks';
import { LockScreen } from './LockScreen';

/** Covers the figures while the app is away or locked. What is under the cover stays as the user left it. */
export function LockGuard({ children }: { children: ReactNode }) {
  const { paint } = useLook();
  const { appLock, device } = useRuntime();
  const [{ appLock: isLockOn }] = usePreferences();
  const { isDue, isAway } = useStore(appLock);
  const isLocked = isLockOn && isDue;
  const [wasOpened, setOpened] = useState(!isLocked);
  if (!isLocked && !wasOpened) setOpened(true);

  useEffect(() => {
    if (!isLockOn) return undefined;
    device.lock.setCaptureBlocked(true).catch(ignore);
    return () => void device.lock.setCaptureBlocked(false).catch(ignore);
  }, [device, isLockOn]);

  return (
    <>
      <View aria-hidden={isLocked || isAway} collapsable={false} style={[flow.fill, isLocked && styles.hidden]}>
        {wasOpened && children}
      </View>
      {(isLocked || isAway) && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, paint.page, !isLocked && flow.centred]}>
          {isLocked ? <LockScreen /> : <BrandMark />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
