import { createAxis } from './axis';

test.each([
  [0, [60, 45, 30, 15, 0]],
  [25, [60, 45, 30, 15, 0]],
  [61, [90, 60, 30, 0]],
  [120, [120, 90, 60, 30, 0]],
  [200, [240, 180, 120, 60, 0]],
  [960, [960, 720, 480, 240, 0]],
])('a largest value of %i min gives the ticks %j', (minutes, expectedMinutes) => {
  expect(createAxis(minutes * 60).ticksSec.map((tickSec) => tickSec / 60)).toEqual(expectedMinutes);
});

test.each([
  [78, [80, 60, 40, 20, 0]],
  [612, [800, 600, 400, 200, 0]],
  [8784, [10_000, 7500, 5000, 2500, 0]],
])('a largest value of %i h gives the ticks %j', (hours, expectedHours) => {
  expect(createAxis(hours * 3600).ticksSec.map((tickSec) => tickSec / 3600)).toEqual(expectedHours);
});
