import type { LinePoint } from '../components/charts/chart';
import { getPraMeaning, PRA_DECIMAL_COUNT, type PraEntry } from '../domain/transplant/pra';
import { t } from '.';
import { toLocalDate } from '../lib/dates';
import { formatNumber } from '../lib/formatNumbers';

/** "42%" or "99.95%". It shows every stored decimal, so it never rounds up to 100. */
export function formatPraPercent(percent: number): string {
  return t('pra.percent', { value: formatNumber(percent, PRA_DECIMAL_COUNT) });
}

export function describePraMeaning(percent: number): string {
  const meaning = getPraMeaning(percent);
  const sentence =
    'donorCount' in meaning
      ? t(`pra.meaning.${meaning.kind}`, { donorCount: formatNumber(meaning.donorCount) })
      : t(`pra.meaning.${meaning.kind}`);
  return `${sentence} ${t('pra.meaning.otherFactors')}`;
}

/** Converts `entries`, ordered newest first, to chart points, ordered oldest first. */
export function toPraPoints(entries: readonly PraEntry[]): LinePoint[] {
  return entries
    .map(({ date, percent }) => ({ time: toLocalDate(date).getTime(), value: percent }))
    .reverse();
}
