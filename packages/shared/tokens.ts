/** Design tokens for the phone's Tailwind theme and the back office's Mantine theme. */

export const colors = {
  text: '#070707',
  textMuted: '#585858',
  textDisabled: '#8E8E93',
  textInverse: '#FFFFFF',
  textInverseMuted: '#C9C8D1',
  surface: '#FFFFFF',
  surfaceSubtle: '#FAFAFA',
  surfaceMuted: '#F4F4F4',
  surfaceInverse: '#21202B',
  surfaceInverseRaised: '#3B3A45',
  border: '#ECECEC',
  borderStrong: '#D4D4D4',
  buttonSecondary: '#353535',
  // Labels on the primary gradient use `text`: white has a contrast below 3.3:1.
  primary: '#10A37D',
  primaryLight: '#19D7B7',
  success: '#00694F',
  successSurface: '#E6F7F2',
  warning: '#6B4F00',
  warningSurface: '#FFF5BD',
  info: '#1D5573',
  infoSurface: '#CDEEFF',
  danger: '#B42318',
  dangerSurface: '#FEE4E2',
} as const;

export const illustrationColors = {
  mint: '#8FE3CF',
  forest: '#0B8465',
  indigo: '#3F3D56',
  indigoLight: '#5D5A85',
  yellow: '#FDCE3F',
  orange: '#FF8A00',
  orangeLight: '#FFA544',
} as const;

export const radii = { control: 999, tile: 20, card: 24 } as const;

export const fontSizes = {
  caption: 12,
  secondary: 14,
  body: 16,
  title: 18,
  heading: 22,
  headline: 26,
  total: 36,
  quantity: 64,
  weight: 80,
} as const;

export type ColorName = keyof typeof colors;
export type Tone = 'success' | 'warning' | 'info' | 'danger';
