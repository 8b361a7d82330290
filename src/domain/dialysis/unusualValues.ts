import { roundToDecimals } from '../../lib/formatNumbers';
import { isFarFromLastWeight } from '../weightChange';
import type { SessionDraft } from './session';
import { calculateUfMl, calculateWeightLossKg } from './ultrafiltration';

export type UnusualReason =
  | 'low'
  | 'high'
  | 'farFromFill'
  | 'probablyLiters'
  | 'farFromLastWeight'
  | 'farFromPreWeight'
  | 'abovePreWeight';

export type NumericFieldName =
  | 'fillMl'
  | 'drainMl'
  | 'totalVolumeMl'
  | 'cycles'
  | 'initialDrainMl'
  | 'preWeightKg'
  | 'postWeightKg'
  | 'durationMin'
  | 'ufMl';

export type UnusualValues = Partial<Record<NumericFieldName, UnusualReason>>;

const MAX_WEIGHT_LOSS_KG = 5;
const MAX_LITERS_TYPO_ML = 10;

function checkRange(value: number | undefined, min: number, max: number): UnusualReason | undefined {
  if (value === undefined) return undefined;
  if (value < min) return 'low';
  return value > max ? 'high' : undefined;
}

function checkWeightChange(weightKg?: number, lastWeightKg?: number): UnusualReason | undefined {
  return isFarFromLastWeight(weightKg, lastWeightKg) ? 'farFromLastWeight' : undefined;
}

function checkWeightLoss(draft: SessionDraft): UnusualReason | undefined {
  const lossKg = roundToDecimals(calculateWeightLossKg(draft) ?? 0, 6);
  if (lossKg < 0) return 'abovePreWeight';
  return lossKg > MAX_WEIGHT_LOSS_KG ? 'farFromPreWeight' : undefined;
}

function checkHemodialysisUf(ufMl = 0): UnusualReason | undefined {
  return ufMl > 0 && ufMl <= MAX_LITERS_TYPO_ML ? 'probablyLiters' : checkRange(ufMl, 0, 5000);
}

function isOvernight({ startAt }: SessionDraft): boolean {
  const startHour = new Date(startAt).getHours();
  return startHour >= 19 || startHour < 3;
}

/** Finds the values that are valid but may be typing mistakes. `lastSession` is the last one of the same kind. */
export function findUnusualValues(draft: SessionDraft, lastSession?: SessionDraft): UnusualValues {
  switch (draft.kind) {
    case 'pdManual':
      return {
        fillMl: draft.fillMl === 0 ? undefined : checkRange(draft.fillMl, 500, 3000),
        drainMl: checkRange(calculateUfMl(draft), -500, 1200) && 'farFromFill',
      };
    case 'pdCycler':
      return {
        totalVolumeMl: checkRange(draft.totalVolumeMl, 0, 20_000),
        cycles: checkRange(draft.cycles, 0, 12),
        durationMin: checkRange(draft.durationMin, 240, 780),
        ufMl: checkRange(draft.ufMl, -500, 2500),
      };
    case 'homeHd':
    case 'clinicHd':
      return {
        preWeightKg: checkWeightChange(draft.preWeightKg, lastSession?.preWeightKg),
        postWeightKg:
          checkWeightLoss(draft) ?? checkWeightChange(draft.postWeightKg, lastSession?.postWeightKg),
        durationMin: checkRange(draft.durationMin, 90, isOvernight(draft) ? Infinity : 330),
        ufMl: checkHemodialysisUf(draft.ufMl),
      };
  }
}
