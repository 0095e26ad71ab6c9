import type { ClockEventKind, ClockStatus } from '../../domain/crew-clock';
import type { IconName } from '../common/Icon';
import type { SurfaceTone } from '../common/tones';

interface Appearance {
  icon: IconName;
  tone: SurfaceTone;
}

export const KIND_APPEARANCES: Record<ClockEventKind, Appearance> = {
  clockIn: { icon: 'log-in-outline', tone: 'success' },
  restStart: { icon: 'cafe-outline', tone: 'info' },
  mealStart: { icon: 'restaurant-outline', tone: 'warning' },
  breakEnd: { icon: 'play', tone: 'success' },
  clockOut: { icon: 'log-out-outline', tone: 'neutral' },
};

export const STATUS_APPEARANCES: Record<ClockStatus, Appearance> = {
  working: { icon: 'checkmark-circle', tone: 'success' },
  resting: KIND_APPEARANCES.restStart,
  eating: KIND_APPEARANCES.mealStart,
  clockedOut: KIND_APPEARANCES.clockOut,
  missingClockOut: { icon: 'alert-circle', tone: 'danger' },
};
