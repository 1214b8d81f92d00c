export const HOUR_SEC = 3600;

const MAX_STEP_COUNT = 4;
const LARGEST_STEP_HOURS = 2500;
const STEP_HOURS = [
  0.25, 0.5, 1, 2, 3, 4, 5, 10, 15, 20, 25, 30, 50, 100, 150, 200, 250, 500, 1000,
];

export interface Axis {
  stepSec: number;
  maxSec: number;
  /** From `maxSec` down to 0. */
  ticksSec: number[];
}

/** The finest round scale that holds `largestValueSec`. It spans at least one hour. */
export function createAxis(largestValueSec: number): Axis {
  const requiredHours = Math.max(1, largestValueSec / HOUR_SEC);
  const stepHours =
    STEP_HOURS.find((hours) => hours * MAX_STEP_COUNT >= requiredHours) ?? LARGEST_STEP_HOURS;
  const stepCount = Math.ceil(requiredHours / stepHours);
  const stepSec = stepHours * HOUR_SEC;
  return {
    stepSec,
    maxSec: stepCount * stepSec,
    ticksSec: Array.from({ length: stepCount + 1 }, (_, index) => (stepCount - index) * stepSec),
  };
}
