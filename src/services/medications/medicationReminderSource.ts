import type { LoggedStatus } from '../../domain/medications/dose';
import type { ReminderData, ReminderMessage } from '../../domain/reminders/reminder';
import { t } from '../../i18n';
import { formatLowStockTitle, formatStock } from '../../i18n/formatMedications';
import { isLapsed } from '../entitlement.service';
import { requestLink } from '../link.service';
import type { ReminderSource } from '../reminders/reminderSource';
import type { Runtime } from '../runtime';
import { hasDoseEvent } from './dose.service';
import { DOSE_ID_SEPARATOR, listDoseReminders } from './doseReminders';
import { logDoses } from './logDose.service';
import { listActiveMedications } from './medication.service';
import { snoozeDoses, snoozesValue } from './snooze.service';
import { getStock } from './stock.service';

function listRefillAlerts(runtime: Runtime): ReminderMessage[] {
  return listActiveMedications(runtime).flatMap((medication): ReminderMessage[] => {
    const stock = getStock(runtime, medication);
    if (!stock?.isLow) return [];
    return [
      {
        id: `refill:${medication.id}`,
        kind: 'refill',
        link: `/meds/medication/${medication.id}`,
        detailedText: { title: formatLowStockTitle(medication.name, stock), body: formatStock(stock) },
        privateBody: t('medications.reminder.privateRefillBody'),
      },
    ];
  });
}

/** A leftover notification must not overwrite what the patient has logged since. */
function listUnloggedIds(runtime: Runtime, { doseIds }: ReminderData): string[] {
  return (doseIds?.split(DOSE_ID_SEPARATOR) ?? []).filter((doseId) => !hasDoseEvent(runtime, doseId));
}

/** While lapsed, `logDoses` throws, and the caller reports that nothing was saved. */
function logFromNotification(runtime: Runtime, data: ReminderData, status: LoggedStatus): void {
  if (isLapsed(runtime)) requestLink(runtime, '/subscription');
  logDoses(runtime, listUnloggedIds(runtime, data), status);
}

export const medicationReminderSource: ReminderSource = {
  topics: ['medication', 'doseEvent', snoozesValue.key],
  listReminders: listDoseReminders,
  listAlerts: listRefillAlerts,
  actionHandlers: {
    takeDoses: (runtime, data) => logFromNotification(runtime, data, 'taken'),
    skipDoses: (runtime, data) => logFromNotification(runtime, data, 'skipped'),
    snoozeDoses: (runtime, data) => snoozeDoses(runtime, listUnloggedIds(runtime, data)),
    openDoses: (runtime, { link = '/meds' }) => requestLink(runtime, link),
  },
};
