import { formatClock } from './format-clock';

it('pads hours, minutes and seconds to two digits', () => {
  expect(formatClock((3600 + 2 * 60 + 3) * 1000)).toBe('01:02:03');
});

it('continues the hours past one day', () => {
  expect(formatClock(50 * 3600 * 1000)).toBe('50:00:00');
});

it('shows zero when the clock was set back before the start', () => {
  expect(formatClock(-5000)).toBe('00:00:00');
});
