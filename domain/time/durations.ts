// In milliseconds. For calendar days, which are not always 24 hours long, see days.ts.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function after(instant: Date, duration: number): Date {
  return new Date(instant.getTime() + duration);
}

export function before(instant: Date, duration: number): Date {
  return after(instant, -duration);
}

export function minutesUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / MINUTE);
}
