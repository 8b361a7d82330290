import { getFluidStatus, isLimitReached, listQuickAmountsMl, type FluidTotal } from '../domain/fluid/fluid';
import type { WidgetCard } from '../domain/widgets/widget';
import { t } from '../i18n';
import { formatDay, formatMeasure, formatMeasureValue } from '../i18n/format';
import { toCalendarDate, type Instant } from '../lib/dates';
import { formatDate, formatTime } from '../lib/formatDates';
import type { Measure } from '../lib/measures';

export interface WidgetDose {
  name: string;
  scheduledAt: Instant;
}

export interface WidgetAppointment {
  title: string;
  startAt: Instant;
  endAt: Instant;
  link: string;
}

export type FluidLogging = 'available' | 'paused' | 'failed';

function formatWidgetDate(time: Instant): string {
  return formatDate(toCalendarDate(time), 'shortWeekdayDate');
}

export function buildFluidCard(total: FluidTotal, measure: Measure, logging: FluidLogging): WidgetCard {
  const { totalMl, limitMl } = total;
  const status = getFluidStatus(total);
  const difference = formatMeasure(Math.abs((limitMl ?? 0) - totalMl), measure);
  const date = formatDate(total.date, 'shortWeekdayDate');
  const quickAmounts = listQuickAmountsMl(measure).map((ml) => ({
    ml,
    label: `+${formatMeasureValue(ml, measure)}`,
    accessibleName: t('fluid.quickAdd', { amount: formatMeasure(ml, measure) }),
  }));

  return {
    title: t('fluid.today'),
    headline: formatMeasure(totalMl, measure),
    detail:
      status === 'noLimit' ? t('fluid.log.noLimit') : t(`fluid.status.${status}`, { amount: difference }),
    footer: logging === 'available' ? date : t(`widgets.fluid.${logging}`, { date }),
    tone: isLimitReached(total) ? 'warning' : 'accent',
    link: '/fluid',
    ...(limitMl !== undefined && { fraction: Math.min(1, totalMl / limitMl) }),
    ...(logging !== 'paused' && { quickAmounts }),
  };
}

/** `doses` share the next dose time. */
export function buildDoseCard(doses: readonly WidgetDose[], at: Instant, showsDetails: boolean): WidgetCard {
  const card = { title: t('widgets.dose.title'), tone: 'meds', link: '/meds' } as const;
  const [first] = doses;
  if (!first)
    return { ...card, headline: t('widgets.dose.none'), detail: t('widgets.dose.noneDetail'), footer: '' };
  return {
    ...card,
    headline: formatTime(first.scheduledAt),
    detail: showsDetails
      ? doses.map(({ name }) => name).join(', ')
      : t('widgets.dose.count', { count: doses.length }),
    footer: first.scheduledAt <= at ? t('widgets.dose.due') : formatWidgetDate(first.scheduledAt),
  };
}

export function buildAppointmentCard(
  appointment: WidgetAppointment | undefined,
  at: Instant,
  showsDetails: boolean,
): WidgetCard {
  const card = { title: t('widgets.appointment.title'), tone: 'accent' } as const;
  if (!appointment) {
    const detail = t('widgets.appointment.noneDetail');
    return { ...card, headline: t('widgets.appointment.none'), detail, footer: '', link: '/appointments' };
  }
  return {
    ...card,
    headline: formatTime(appointment.startAt),
    detail: showsDetails ? appointment.title : t('widgets.appointment.private'),
    footer: formatDay(toCalendarDate(appointment.startAt), toCalendarDate(at)),
    link: appointment.link,
  };
}

/** Replaces the content of `card` when the app has nothing current to show. */
export function buildOpenAppCard(
  { title, tone, link }: WidgetCard,
  reason: 'outdated' | 'notSetUp',
): WidgetCard {
  const detail = t(`widgets.openApp.${reason}`);
  return {
    title,
    link,
    tone: tone === 'meds' ? tone : 'accent',
    headline: t('widgets.openApp.title'),
    detail,
    footer: '',
  };
}
