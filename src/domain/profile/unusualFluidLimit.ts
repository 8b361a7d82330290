const MIN_USUAL_FLUID_LIMIT_ML = 500;

/** True from 1 to 499 mL. A limit of 0 means no limit, which is not unusual. */
export function isUnusualFluidLimit(limitMl: number): boolean {
  return limitMl > 0 && limitMl < MIN_USUAL_FLUID_LIMIT_ML;
}
