import type { LinePoint } from '../../../components/charts/chart';
import type { PraEntry } from '../../../domain/transplant/pra';
import { toLocalDate } from '../../../lib/dates';

/** Converts `entries`, ordered newest first, to chart points, ordered oldest first. */
export function toPraPoints(entries: readonly PraEntry[]): LinePoint[] {
  return entries
    .map(({ date, percent }) => ({ time: toLocalDate(date).getTime(), value: percent }))
    .reverse();
}
