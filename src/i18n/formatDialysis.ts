import { ACCESS_SITE_PRESETS, getEffluentAlert, type SessionDraft } from '../domain/dialysis/session';
import { calculateUfMl, calculateWeightLossKg } from '../domain/dialysis/ultrafiltration';
import { formatNumber, formatSignedNumber } from '../lib/formatNumbers';
import type { Measure } from '../lib/measures';
import { formatDuration, formatMeasure } from './format';
import { t } from '.';

/** Joins the parts that are present: "5 cycles, 8 h". */
export function joinParts(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Formats `value` unless it was not recorded. */
export function formatRecorded<Value, Result = string>(
  value: Value | undefined,
  format: (value: Value) => Result,
): Result | undefined {
  return value === undefined ? undefined : format(value);
}

/** "+200 mL" */
export function formatUfVolume(ufMl: number): string {
  return `${formatSignedNumber(ufMl)} ${t('common.units.ml')}`;
}

/** "UF +200 mL" */
export function formatUf(ufMl: number): string {
  return t('dialysis.uf', { amount: formatUfVolume(ufMl) });
}

/** "UF +200 mL", or `undefined` when the session has no UF. */
export function formatSessionUf(session: SessionDraft): string | undefined {
  return formatRecorded(calculateUfMl(session), formatUf);
}

export function formatSolution(solution: string): string {
  return solution === 'other' ? t('dialysis.other') : solution;
}

export function formatAccessSite(accessSite: string): string {
  const preset = ACCESS_SITE_PRESETS.find((candidate) => candidate === accessSite);
  return preset ? t(`dialysis.accessSite.${preset}`) : accessSite;
}

/** The reason to call the care team, or `undefined` when the effluent gives none. */
export function formatEffluentReason({ kind, effluent }: SessionDraft): string | undefined {
  return formatRecorded(getEffluentAlert(kind, effluent), (alert) => t(`dialysis.effluentAlert.${alert}`));
}

function formatVolumes({ fillMl, drainMl }: SessionDraft): string | undefined {
  const fill = formatRecorded(fillMl, formatNumber);
  const drain = formatRecorded(drainMl, formatNumber);
  if (fill && drain) return t('dialysis.summary.fillAndDrain', { fill, drain });
  if (fill) return t('dialysis.summary.fill', { fill });
  return drain && t('dialysis.summary.drain', { drain });
}

/** "2.1 kg lost", or the one weight that was recorded. */
export function formatSessionWeights(session: SessionDraft, measure: Measure): string | undefined {
  const formatWeight = (
    key: 'weightLost' | 'weightGained' | 'preWeight' | 'postWeight',
    kg: number,
  ): string => t(`dialysis.summary.${key}`, { weight: formatMeasure(kg, measure) });

  const lossKg = calculateWeightLossKg(session);
  if (lossKg !== undefined) return formatWeight(lossKg < 0 ? 'weightGained' : 'weightLost', Math.abs(lossKg));
  if (session.preWeightKg !== undefined) return formatWeight('preWeight', session.preWeightKg);
  return formatRecorded(session.postWeightKg, (kg) => formatWeight('postWeight', kg));
}

/** The main values apart from the UF: "In 2,000, out 2,200", "5 cycles, 8 h" or "2.1 kg lost, 4 h". */
export function formatSessionSummary(session: SessionDraft, weightMeasure: Measure): string {
  const duration = formatRecorded(session.durationMin, formatDuration);
  switch (session.kind) {
    case 'pdManual':
      return formatVolumes(session) ?? '';
    case 'pdCycler':
      return joinParts([
        formatRecorded(session.cycles, (count) => t('dialysis.summary.cycles', { count })),
        duration,
      ]);
    case 'homeHd':
    case 'clinicHd':
      return joinParts([formatSessionWeights(session, weightMeasure), duration]);
  }
}
