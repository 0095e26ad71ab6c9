import type { ColorName, Tone } from '@yieldband/shared/tokens';

import type { IconName } from './Icon';

/** `inverse` is for content on a dark card. */
export type SurfaceTone = Tone | 'neutral' | 'inverse';

export const toneStyles: Record<SurfaceTone, { background: string; color: ColorName }> = {
  success: { background: 'bg-successSurface', color: 'success' },
  warning: { background: 'bg-warningSurface', color: 'warning' },
  info: { background: 'bg-infoSurface', color: 'info' },
  danger: { background: 'bg-dangerSurface', color: 'danger' },
  neutral: { background: 'bg-surfaceMuted', color: 'textMuted' },
  inverse: { background: 'bg-surfaceInverseRaised', color: 'textInverse' },
};

export const toneIcons: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  info: 'information-circle',
  danger: 'alert-circle',
};
