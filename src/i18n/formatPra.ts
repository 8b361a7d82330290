import { getPraMeaning, PRA_DECIMAL_COUNT } from '../domain/transplant/pra';
import { formatNumber } from '../lib/formatNumbers';
import { t } from '.';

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
