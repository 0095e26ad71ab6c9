import { DAY_MILLISECONDS } from './dates';

export const SIGN_IN_MILLISECONDS = 7 * DAY_MILLISECONDS;
const CLOCK_RESET_MILLISECONDS = 365 * DAY_MILLISECONDS;

export type SignInValidity = 'valid' | 'lastDay' | 'expired';

/** A countdown instead of a deadline, so that turning the clock back adds no time. */
export interface SignInLifetime {
  remainingMilliseconds: number;
  /** The previous clock reading. */
  observedAt: number;
  /** The highest clock reading. */
  latestObservedAt: number;
}

export function startLifetime(now: number): SignInLifetime {
  return { remainingMilliseconds: SIGN_IN_MILLISECONDS, observedAt: now, latestObservedAt: now };
}

export function advanceLifetime(lifetime: SignInLifetime, now: number): SignInLifetime {
  // A flat battery can reset the clock by years. Correcting it afterwards is not elapsed time.
  const isClockCorrection = now - lifetime.observedAt > CLOCK_RESET_MILLISECONDS;
  const startTime = isClockCorrection ? lifetime.latestObservedAt : lifetime.observedAt;
  return {
    remainingMilliseconds: lifetime.remainingMilliseconds - Math.max(0, now - startTime),
    observedAt: now,
    latestObservedAt: Math.max(now, lifetime.latestObservedAt),
  };
}

export function getValidity({ remainingMilliseconds }: SignInLifetime): SignInValidity {
  if (remainingMilliseconds <= 0) return 'expired';
  return remainingMilliseconds <= DAY_MILLISECONDS ? 'lastDay' : 'valid';
}
