import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

/** `HH:MM:SS`. The hours continue past 24, and a negative duration is zero. */
export function formatClock(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / millisecondsInSecond));
  return [
    Math.floor(totalSeconds / secondsInHour),
    Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    totalSeconds % secondsInMinute,
  ]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
