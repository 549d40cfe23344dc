import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  action: '#000000',
  onAction: '#FFFFFF',
  text: '#111111',
  muted: '#666666',
  page: '#F5F5F5',
  card: '#FFFFFF',
  fill: '#EBEBEB',
  border: '#D0D0D0',
  divider: '#E8E8E8',
  danger: '#A32D2D',
  dangerFill: '#FBEDED',
  band: '#000000',
  onBand: '#FFFFFF',
  onBandMuted: '#B3B3B3',
  bandFill: '#2B2B2B',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  action: '#F2F2F2',
  onAction: '#000000',
  text: '#F2F2F2',
  muted: '#A8A8A8',
  page: '#121212',
  card: '#1E1E1E',
  fill: '#2A2A2A',
  border: '#4A4A4A',
  divider: '#2E2E2E',
  danger: '#FF8F8F',
  dangerFill: '#3A1C1C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Tiles are drawn light, so what lies on them does not follow dark mode. */
export const mapColours = { ...light, ground: '#F0F0F0', grid: '#D8D8D8' };

// Poppins has no Chinese, and a browser would fall back on a serif face.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);
export const fonts = {
  regular: family('Poppins_400Regular'),
  semibold: family('Poppins_600SemiBold'),
  bold: family('Poppins_700Bold'),
};

// A browser's fallback face needs the weight stated, which must not also thicken Poppins.
const fallbackWeight = Platform.select({
  web: { fontWeight: '600', fontSynthesisWeight: 'none' } as const,
});
export const semibold = { fontFamily: fonts.semibold, ...fallbackWeight };
const bold = { fontFamily: fonts.bold, ...fallbackWeight };

export const type = {
  timer: { ...bold, fontSize: 44, lineHeight: 58 },
  statistic: { ...bold, fontSize: 28, lineHeight: 38 },
  title: { ...bold, fontSize: 20, lineHeight: 28 },
  heading: { ...semibold, fontSize: 16, lineHeight: 24 },
  button: { ...semibold, fontSize: 15, lineHeight: 22 },
  field: { fontFamily: fonts.regular, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  strong: { ...semibold, fontSize: 14, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  label: { ...semibold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const radius = { field: 8, card: 10, panel: 12, hero: 14, round: 999 };
export const space = { tight: 4, small: 8, gap: 12, card: 14, page: 16, wide: 24 };
export const touch = { field: 44, button: 48, main: 56 };
export const iconSize = { small: 14, inline: 18, action: 22, statistic: 28, empty: 48 };
export const widths = { desk: 1024, page: 760, dialog: 440, list: 400, sidebar: 240 };
export const shadow = { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)' };

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? dark : light);

/** Makes a hook that gives the styles for the current light or dark mode. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const [inLight, inDark] = [StyleSheet.create(build(light)), StyleSheet.create(build(dark))];
  return function useStyles() {
    return usePalette() === dark ? inDark : inLight;
  };
}
