import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import { AboveHomeBar } from '../components/AboveHomeBar';
import { flow } from '../components/flow';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { SheetContext } from '../context/ScreenContext';
import { radius, sizes, space } from '../theme';

type Props = {
  title: string;
  /** Without it the sheet cannot be closed. */
  onClose?(): void;
  actions?: ReactNode;
  /** For content that scrolls by itself. */
  fillsScreen?: boolean;
  children: ReactNode;
};

const RISE = 32;
const CLOSING_SWIPE = { distance: 80, speed: 800 };

/** Open for as long as it is mounted. A swipe down, a tap outside and Android's back button all close it. */
export function Sheet({ title, onClose, actions, fillsScreen = false, children }: Props) {
  const { t } = useTranslation();
  const { colors, paint, windowWidth } = useLook();
  const [offset] = useState(() => new Animated.Value(RISE));
  const [settle] = useState(
    () => () => Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(),
  );
  const noteOpen = use(SheetContext);

  useEffect(() => {
    Keyboard.dismiss();
    settle();
    return noteOpen?.();
  }, [settle, noteOpen]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) =>
      onClose && (translationY > CLOSING_SWIPE.distance || velocityY > CLOSING_SWIPE.speed) ? onClose() : settle(),
    );

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onClose)}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismissSheet')}
        style={styles.anchor}
        contentContainerStyle={[
          styles.holder,
          { width: Math.min(windowWidth, sizes.sheet) },
          fillsScreen && styles.tall,
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, paint.surface, fillsScreen && flow.fill, { transform: [{ translateY: offset }] }]}
        >
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
              <View style={[styles.grip, { backgroundColor: colors.border }]} />
              <View style={[flow.row, styles.heading]}>
                <Text role="heading" size="heading" bold maxFontSizeMultiplier={1.5} style={flow.fill}>
                  {title}
                </Text>
                {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
              </View>
            </View>
          </GestureDetector>
          {fillsScreen ? (
            <View style={[flow.fill, styles.body]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              style={styles.scroller}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          <AboveHomeBar style={actions ? styles.actions : styles.foot}>{actions}</AboveHomeBar>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  anchor: { justifyContent: 'flex-end', marginBottom: 0 },
  holder: {
    alignSelf: 'center',
    flexShrink: 1,
    marginTop: space.xxl,
    borderRadius: radius.card,
  },
  // On a phone, a child that may grow stretches the whole sheet.
  scroller: { flexGrow: 0 },
  tall: { flex: 1 },
  sheet: { flexShrink: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: space.sm, borderRadius: radius.round },
  heading: { minHeight: 52, paddingStart: space.md, paddingEnd: space.xs },
  body: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: space.ms },
  actions: { padding: space.md, gap: space.sm },
  foot: { paddingBottom: space.ms },
});
