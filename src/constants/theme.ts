/** Every color of the app. Each key is also a `tw` color: `bg-primarySurface`, `border-border`. */
export const colors = {
  primary: '#1f3a89',
  primaryDeep: '#182e6e',
  primaryMuted: '#8ba1dd',
  primarySurface: '#e6ecfd',
  primaryTint: '#f2f5ff',
  primaryBorder: '#c4d4ff',
  onPrimary: '#ffffff',
  onPrimarySecondary: '#d5dffb',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.12)',
  accent: '#f1c74b',
  background: '#fafafd',
  surface: '#ffffff',
  text: '#0e172b',
  textSecondary: '#566074',
  placeholder: '#636d82',
  border: '#e3eaf2',
  inputBorder: '#7f8aa3',
  neutralSurface: '#edf0f6',
  success: '#13795b',
  successSurface: '#dcf5e8',
  warning: '#7a5600',
  warningSurface: '#fdf3d7',
  danger: '#c81e1e',
  dangerText: '#b91c1c',
  dangerSurface: '#fde8e8',
  tileNavy: '#1e3a5f',
  tileGreen: '#0d5c4a',
  tilePurple: '#4c1d95',
  backdrop: 'rgba(14, 23, 43, 0.55)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'neutralSurface' },
  info: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'dangerText', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const seriesColors = [
  'primary',
  'primaryMuted',
  'success',
  'accent',
  'tilePurple',
  'inputBorder',
] as const satisfies readonly ColorName[];

export const fontFamily = 'Roboto';
export const fontWeights = { regular: '400', medium: '500', bold: '700' } as const;
export const fontSizes = { caption: 11, secondary: 13, body: 14, subtitle: 15, title: 17, headline: 21, display: 28 };

/** Each key is also a `tw` radius: `rounded-card`. */
export const radii = { input: 6, card: 8, tile: 12, sheet: 16 };

export const shadows = {
  overlay: '0 12px 32px rgba(14, 23, 43, 0.22)',
  /** On the right edge of content that continues sideways. */
  scrollEdge: 'inset -20px 0 16px -16px rgba(14, 23, 43, 0.35)',
};

export const sizes = {
  gutter: 16,
  wideGutter: 24,
  touchTarget: 44,
  appBarHeight: 56,
  sidebarWidth: 264,
  wideBreakpoint: 900,
  contentMaxWidth: 880,
};
