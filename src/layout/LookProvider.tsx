import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager, Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Directed } from '../components/Directed';
import { flow } from '../components/flow';
import { createPaints, LookContext, type Look } from '../context/LookContext';
import { useRuntime } from '../context/RuntimeContext';
import { usePreferences } from '../hooks/app';
import { createFormat, directionOf, languageOf } from '../i18n/format';
import { createTranslator, remembering } from '../i18n/translator';
import { palettes } from '../theme';

function createTheme(isDark: boolean) {
  const colors = isDark ? palettes.dark : palettes.light;
  // Not built on Paper's own themes: its Babel plugin does not know them, and would bundle the whole library.
  const paper = {
    dark: isDark,
    colors: {
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      primary: colors.primary,
      outline: colors.border,
      backdrop: colors.scrim,
      surfaceDisabled: colors.faint,
      onSurfaceDisabled: colors.muted,
    },
  };
  return { paper, look: { colors, isDark, ...createPaints(colors) } };
}

/** Language, direction and colours for everything inside. Changing them remounts nothing. */
export function LookProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const locale = useSyncExternalStore(runtime.watchLocale, runtime.locale);
  const [{ appearance }] = usePreferences();
  const systemScheme = useColorScheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const direction = directionOf(locale);

  const theme = useMemo(() => createTheme(isDark), [isDark]);
  const translator = useMemo(() => createTranslator(locale), [locale]);
  const look = useMemo(
    (): Look => ({
      ...theme.look,
      language: languageOf(locale),
      direction,
      t: remembering(translator.t),
      format: createFormat(locale),
      windowWidth,
      fontScale,
    }),
    [theme, translator, locale, direction, windowWidth, fontScale],
  );

  // This reaches only what the system draws, and only from the next launch.
  useEffect(() => {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    // Paper's physical margins must not change sides with it.
    if (Platform.OS !== 'web') I18nManager.swapLeftAndRightInRTL(false);
  }, [direction]);

  return (
    <LookContext value={look}>
      <I18nextProvider i18n={translator}>
        <Directed direction={direction} lang={look.language} style={[flow.fill, look.paint.page]}>
          <PaperProvider theme={theme.paper}>{children}</PaperProvider>
        </Directed>
        <StatusBar style={isDark ? 'light' : 'dark'} />
      </I18nextProvider>
    </LookContext>
  );
}
