import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Wording } from '../i18n/translator';
import type { Colors, Tone } from '../theme';
import type { Language } from '../types/locale';
import { useRequired } from './required';

/** The theme's colours as ready styles: `paint` for boxes and `ink` for text. */
export function createPaints(colors: Colors) {
  const box = (backgroundColor: string, borderColor = colors.border) => ({ backgroundColor, borderColor });
  const byTone = <Style>(style: (tone: Colors['tones'][Tone]) => Style) =>
    Object.fromEntries(Object.entries(colors.tones).map(([name, tone]) => [name, style(tone)])) as Record<Tone, Style>;

  return {
    paint: StyleSheet.create({
      page: box(colors.page),
      surface: box(colors.surface),
      faint: box(colors.faint),
      input: box(colors.surface, colors.inputBorder),
      tint: box(colors.tint, colors.accent),
      primary: box(colors.primary, colors.primary),
      primaryPressed: box(colors.primaryPressed, colors.primaryPressed),
      ruled: { borderTopWidth: 1, borderTopColor: colors.faint },
      ...byTone(({ background, border }) => box(background, border)),
    }),
    ink: StyleSheet.create({
      text: { color: colors.text },
      secondary: { color: colors.secondary },
      muted: { color: colors.muted },
      accent: { color: colors.accent },
      onPrimary: { color: colors.onPrimary },
      ...byTone(({ text }) => ({ color: text })),
    }),
  };
}

export type Look = ReturnType<typeof createPaints> &
  Wording & {
    colors: Colors;
    isDark: boolean;
    language: Language;
    direction: 'ltr' | 'rtl';
    windowWidth: number;
    fontScale: number;
  };

export type Ink = keyof Look['ink'];

export const LookContext = createContext<Look | null>(null);

export const useLook = (): Look => useRequired(LookContext);
