export const BLOOD_PRESSURE_CORRELATION = 'HKCorrelationTypeIdentifierBloodPressure';

/** The unit is always passed, because the canonical unit of heart rate is `count/s`. */
export const QUANTITY_TYPES = {
  systolic: { identifier: 'HKQuantityTypeIdentifierBloodPressureSystolic', unit: 'mmHg' },
  diastolic: { identifier: 'HKQuantityTypeIdentifierBloodPressureDiastolic', unit: 'mmHg' },
  pulse: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  temperature: { identifier: 'HKQuantityTypeIdentifierBodyTemperature', unit: 'degC' },
  water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL' },
} as const;

export const PRESSURE_NAMES = ['systolic', 'diastolic'] as const;

export type QuantityName = keyof typeof QUANTITY_TYPES;
