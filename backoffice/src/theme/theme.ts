import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type VariantColorsResolver,
} from '@mantine/core';
import { colors, illustrationColors, radii, type Tone } from '@yieldband/shared/tokens';

/** Mantine reads shades 0 to 2 for tinted backgrounds, and 6 to 9 for text and filled controls. */
function createPalette(surface: string, foreground: string): MantineColorsTuple {
  const light = [surface, surface, surface] as const;
  const dark = [foreground, foreground, foreground] as const;
  return [...light, ...dark, ...dark, foreground];
}

function createTonePalette(tone: Tone): MantineColorsTuple {
  return createPalette(colors[`${tone}Surface`], colors[tone]);
}

const resolveVariantColors: VariantColorsResolver = (input) => {
  const resolved = defaultVariantColorsResolver(input);
  switch (input.variant) {
    case 'gradient':
      return { ...resolved, color: colors.text };
    case 'default':
      return { ...resolved, background: colors.surfaceMuted, hover: colors.border, border: 'none' };
    default:
      return resolved;
  }
};

const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";
const OVERLAY = { backgroundOpacity: 0.45, color: colors.surfaceInverse };

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  black: colors.text,
  primaryColor: 'neutral',
  colors: {
    neutral: createPalette(colors.surfaceMuted, colors.buttonSecondary),
    success: createTonePalette('success'),
    warning: createTonePalette('warning'),
    info: createTonePalette('info'),
    danger: createTonePalette('danger'),
  },
  variantColorResolver: resolveVariantColors,
  defaultGradient: { from: colors.primary, to: colors.primaryLight, deg: 90 },
  // Mantine's other steps are already on the 4 px grid.
  spacing: { xs: '8px' },
  defaultRadius: 'md',
  radius: { md: '12px', lg: `${radii.tile}px`, xl: `${radii.control}px` },
  cursorType: 'pointer',
  respectReducedMotion: true,
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '26px', fontWeight: '700' },
      h2: { fontSize: '16px', fontWeight: '600' },
      h3: { fontSize: '14px', fontWeight: '600' },
    },
  },
  components: {
    ActionIcon: { defaultProps: { radius: 'xl', variant: 'subtle' } },
    Anchor: { defaultProps: { c: 'success', fw: 600, fz: 'inherit' } },
    Avatar: { defaultProps: { radius: 'xl' } },
    Badge: { defaultProps: { radius: 'xl', variant: 'light', tt: 'none', fw: 600, fz: 'xs' } },
    Button: { defaultProps: { radius: 'xl' } },
    Checkbox: { defaultProps: { color: 'success', radius: 6 } },
    CloseButton: { defaultProps: { radius: 'xl' } },
    Combobox: { defaultProps: { shadow: 'md' } },
    Drawer: { defaultProps: { position: 'right', padding: 'lg', overlayProps: OVERLAY } },
    Input: { defaultProps: { radius: 'xl', variant: 'filled' } },
    Loader: { defaultProps: { color: colors.primary } },
    Menu: { defaultProps: { shadow: 'md' } },
    Modal: { defaultProps: { centered: true, radius: 'lg', padding: 'lg', overlayProps: OVERLAY } },
    Pagination: { defaultProps: { radius: 'xl' } },
    Popover: { defaultProps: { shadow: 'md' } },
    Radio: { defaultProps: { color: 'success' } },
    SegmentedControl: { defaultProps: { radius: 'xl' } },
    Switch: { defaultProps: { color: 'success' } },
    Tabs: { defaultProps: { variant: 'pills', radius: 'xl' } },
    Textarea: { defaultProps: { radius: 'md' } },
  },
});

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Exposes each colour token to CSS: `textMuted` becomes `--color-text-muted`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: Object.fromEntries(
    Object.entries({ ...colors, ...illustrationColors }).map(([name, value]) => [
      `--color-${toKebabCase(name)}`,
      value,
    ]),
  ),
  light: {
    '--mantine-color-dimmed': colors.textMuted,
    '--mantine-color-placeholder': colors.textMuted,
    '--mantine-color-error': colors.danger,
    '--mantine-color-default-border': colors.border,
  },
  dark: {},
});
