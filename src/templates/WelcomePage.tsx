import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../components/BrandMark';
import { flow } from '../components/flow';
import { LanguageButton } from '../components/LanguageButton';
import { Text } from '../components/Text';
import { useLook } from '../context/LookContext';
import { space } from '../theme';
import { useFieldInView } from './useFieldInView';

type Props = { title: string; hint: string; children: ReactNode };

/** The centred page for all that comes before a company's screens. */
export function WelcomePage({ title, hint, children }: Props) {
  const { paint } = useLook();
  const scroller = useRef<ScrollView>(null);
  const { frame, onScroll } = useFieldInView((y) => scroller.current?.scrollTo({ y }));

  return (
    <SafeAreaView role="main" style={[flow.fill, paint.page]}>
      <View style={styles.corner}>
        <LanguageButton />
      </View>
      <View {...frame} style={flow.fill}>
        <ScrollView
          ref={scroller}
          onScroll={onScroll}
          scrollEventThrottle={50}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <BrandMark />
          <View>
            <Text role="heading" size="title" bold align="center" maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text color="muted" align="center">
              {hint}
            </Text>
          </View>
          {children}
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingTop: space.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.xxl,
  },
});
