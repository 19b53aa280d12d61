import { formatPace } from '../formatWorkouts';

it.each([
  ['run', 32, 5.2, 'km', 'Pace 6:09 per km'],
  ['run', 32, 5.2, 'mi', 'Pace 9:54 per mi'],
  ['walk', 60, 10.005, 'km', 'Pace 6:00 per km'],
  ['cycle', 40, 14, 'km', 'Speed 21.0 km/h'],
  ['cycle', 40, 14, 'mi', 'Speed 13.0 mph'],
  ['run', 32, null, 'km', null],
])('formats a %s of %i min and %s km in %s as %s', (type, durationMin, distanceKm, unit, text) => {
  expect(formatPace({ type, durationMin, distanceKm }, unit)).toBe(text);
});
