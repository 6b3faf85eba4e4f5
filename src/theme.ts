export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';
type ToneColors = { solid: string; background: string; border: string; text: string };

const lightTones: Record<Tone, ToneColors> = {
  neutral: { solid: '#757C8A', background: '#F6F8FA', border: '#E2E4E9', text: '#4B5563' },
  info: { solid: '#375DFB', background: '#EBF1FF', border: '#C2D6FF', text: '#162664' },
  success: { solid: '#38C793', background: '#E7F8ED', border: '#B9F0D5', text: '#1F7A3F' },
  warning: { solid: '#F17B2C', background: '#FFF7E6', border: '#F4D49B', text: '#8F5A0B' },
  danger: { solid: '#DF1C41', background: '#FEE2E5', border: '#FECDD3', text: '#B42318' },
};

const light = {
  primary: '#375DFB',
  primaryPressed: '#2E4CDB',
  onPrimary: '#FFFFFF',
  accent: '#375DFB',
  tint: '#EBF1FF',
  page: '#F6F8FA',
  surface: '#FFFFFF',
  text: '#111827',
  secondary: '#4B5563',
  muted: '#666D7A',
  border: '#E2E4E9',
  faint: '#F0F1F3',
  inputBorder: '#757C8A',
  scrim: '#11182780',
  tones: lightTones,
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  accent: '#93B4FF',
  tint: '#1A223A',
  page: '#161922',
  surface: '#20232D',
  text: '#F9FAFB',
  secondary: '#CDD0D5',
  muted: '#9CA3AF',
  border: '#31353F',
  faint: '#2A2E38',
  scrim: '#000000A6',
  tones: {
    neutral: { solid: '#757C8A', background: '#2A2E38', border: '#3D424E', text: '#CDD0D5' },
    info: { solid: '#375DFB', background: '#1A223A', border: '#2D3E73', text: '#93B4FF' },
    success: { solid: '#2D9F75', background: '#1A3A2E', border: '#255A45', text: '#4ADE80' },
    warning: { solid: '#F17B2C', background: '#3A2E1A', border: '#614A24', text: '#FBBD7B' },
    danger: { solid: '#DF1C41', background: '#3A1A22', border: '#652533', text: '#F87171' },
  },
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export const radius = { sm: 6, control: 8, tile: 12, card: 16, round: 999 };

export const typeSizes = { caption: 12, small: 14, body: 16, heading: 18, large: 20, title: 24, hero: 30 };
export type TypeSize = keyof typeof typeSizes;
/** Arabic's marks and descenders are clipped in tighter lines. */
export const LINE_HEIGHT = 1.55;
export const ARABIC_DECIMALS_SCALE = 0.8;
export const fontFamilies = { regular: 'IBMPlexSansArabic-Regular', bold: 'IBMPlexSansArabic-SemiBold' };

export const sizes = { touch: 44, input: 48, icon: 20, smallIcon: 16, pane: 380, page: 720, sheet: 560, tablet: 768 };
export const CARD_SHADOW = '0 1px 3px #1118270A';
export const FLOATING_SHADOW = '0 4px 12px #11182740';
