const ML_PER_FLUID_OUNCE = 29.5735295625;
const KG_PER_POUND = 0.45359237;

/** A display unit and its conversion from and to the metric value that is stored. */
export interface Measure {
  unit: 'ml' | 'flOz' | 'kg' | 'lb' | 'celsius' | 'fahrenheit';
  /** Decimals shown in summaries and charts. */
  displayDecimals: number;
  /** Decimals that a field accepts. */
  inputDecimals: number;
  toDisplay(stored: number): number;
  toStored(displayed: number): number;
}

export interface Bounds {
  min: number;
  max: number;
}

export const MILLILITERS: Measure = {
  unit: 'ml',
  displayDecimals: 0,
  inputDecimals: 0,
  toDisplay: (ml) => ml,
  toStored: Math.round,
};

export const FLUID_OUNCES: Measure = {
  unit: 'flOz',
  displayDecimals: 1,
  inputDecimals: 1,
  toDisplay: (ml) => ml / ML_PER_FLUID_OUNCE,
  toStored: (ounces) => Math.round(ounces * ML_PER_FLUID_OUNCE),
};

export const KILOGRAMS: Measure = {
  unit: 'kg',
  displayDecimals: 1,
  inputDecimals: 2,
  toDisplay: (kg) => kg,
  toStored: (kg) => kg,
};

export const POUNDS: Measure = {
  unit: 'lb',
  displayDecimals: 1,
  inputDecimals: 1,
  toDisplay: (kg) => kg / KG_PER_POUND,
  toStored: (pounds) => pounds * KG_PER_POUND,
};

export const CELSIUS: Measure = {
  unit: 'celsius',
  displayDecimals: 1,
  inputDecimals: 2,
  toDisplay: (celsius) => celsius,
  toStored: (celsius) => celsius,
};

export const FAHRENHEIT: Measure = {
  unit: 'fahrenheit',
  displayDecimals: 1,
  inputDecimals: 1,
  toDisplay: (celsius) => (celsius * 9) / 5 + 32,
  toStored: (fahrenheit) => ((fahrenheit - 32) * 5) / 9,
};
