import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, section: 24 };
export const RADIUS = { control: 10, card: 12, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, fontWeight: '700' },
  figure: { fontSize: 22, fontWeight: '700' },
  title: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  badge: { fontSize: 12, fontWeight: '700' },
};

const SHARED_TOKENS = {
  brandFill: '#696a8f',
  onBrand: '#ffffff',
  brandShade: '#4a4a6a',
  successEdge: '#4caf50',
  warningEdge: '#ff9800',
  errorEdge: '#f44336',
  infoEdge: '#2196f3',
  brandEdge: '#696a8f',
  // Signatures and QR codes are dark on white in both themes, as they are on paper.
  paper: '#ffffff',
  ink: '#1a1a4a',
  viewfinder: '#000000',
  scrim: '#00000080',
};

const LIGHT_TOKENS = {
  brand: '#4a4a6a',
  brandTint: '#e8e8f0',
  chartFill: '#696a8f',
  page: '#ffffff',
  inputFill: '#f5f5f5',
  card: '#ffffff',
  text: '#000000',
  muted: '#5f5f5f',
  divider: '#e0e0e0',
  chipOutline: '#d0d0d0',
  outline: '#858585',
  success: '#256b29',
  warning: '#92400e',
  error: '#b71c1c',
  info: '#0f5aae',
};

const DARK_TOKENS = {
  brand: '#c5c4dc',
  brandTint: '#2a2a3f',
  chartFill: '#9d9dc4',
  page: '#121212',
  inputFill: '#1e1e1e',
  card: '#2e2e2e',
  text: '#ffffff',
  muted: '#b0b0b0',
  divider: '#3d3d3d',
  chipOutline: '#5f5f5f',
  outline: '#858585',
  success: '#81c784',
  warning: '#ffb74d',
  error: '#fca5a5',
  info: '#90caf9',
};

const TINT_ALPHA_HEX = '1f';

/**
 * Returns the 12% tint behind text of `tone`. A tone names a text colour: 'text', 'muted', 'brand',
 * 'success', 'warning', 'error', 'info' or 'onBrand'.
 */
export function getTint(colors, tone) {
  return tone === 'brand' ? colors.brandTint : colors[tone] + TINT_ALPHA_HEX;
}

/** Returns a Paper MD3 theme whose `colors` also hold the tokens above. */
function buildTheme(baseTheme, tokens) {
  const colors = {
    ...baseTheme.colors,
    ...SHARED_TOKENS,
    ...tokens,
    primary: tokens.brand,
    onPrimary: tokens.page,
    primaryContainer: tokens.brandTint,
    onPrimaryContainer: tokens.brand,
    secondaryContainer: tokens.brandTint,
    onSecondaryContainer: tokens.brand,
    background: tokens.page,
    onBackground: tokens.text,
    surface: tokens.card,
    onSurface: tokens.text,
    surfaceVariant: tokens.inputFill,
    onSurfaceVariant: tokens.muted,
    outlineVariant: tokens.divider,
    backdrop: SHARED_TOKENS.scrim,
    elevation: { ...baseTheme.colors.elevation, level2: tokens.card, level3: tokens.card },
  };
  return { ...baseTheme, colors };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_TOKENS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_TOKENS);
