const TARGET_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

/** A value axis. Numbers here only position marks; the figures that users read are formatted from decimal strings. */
export interface Scale {
  min: number;
  max: number;
  /** From `min` to `max` in equal, round steps. */
  ticks: number[];
}

export function createScale(values: readonly number[]): Scale {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = values.length > 0 ? Math.max(...values) : 0;
  const unroundedStep = (highest - lowest || Math.abs(highest) / 10 || TARGET_SECTION_COUNT) / TARGET_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= unroundedStep) ?? 10);
  const firstIndex = Math.floor(lowest / step);
  const sectionCount = Math.max(1, Math.ceil(highest / step) - firstIndex);
  const ticks = Array.from({ length: sectionCount + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
  return { min: ticks[0], max: ticks[sectionCount], ticks };
}
