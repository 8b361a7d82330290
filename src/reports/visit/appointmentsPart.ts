import { t } from '../../i18n';
import { toMutedCell, toStrongCell } from '../kit/table';
import { createAppointmentsPanel, formatDateAndTime } from '../panels';
import type { VisitData } from '../reportData';
import type { VisitPart } from './visitPart';

export function createAppointmentsPart({ appointments, upcomingAppointments, today }: VisitData): VisitPart {
  const appointmentsById = new Map([...appointments, ...upcomingAppointments].map((item) => [item.id, item]));
  return {
    panel: createAppointmentsPanel(upcomingAppointments, today),
    logs: [
      {
        title: t('reports.sections.appointments.title'),
        aside: t('reports.sections.appointments.hint'),
        tone: 'accent',
        columns: [
          { title: t('reports.pdf.date'), weight: 2.5 },
          { title: t('reports.pdf.appointments.name'), weight: 2.7 },
          { title: t('reports.pdf.appointments.location'), weight: 4.8 },
        ],
        rows: [...appointmentsById.values()].map(({ startAt, title, location = '' }) => () => ({
          cells: [
            formatDateAndTime(startAt, today),
            toStrongCell(title),
            toMutedCell(location.replace(/,?\s*\n\s*/g, ', ')),
          ],
        })),
      },
    ],
  };
}
