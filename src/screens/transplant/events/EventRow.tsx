import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DeletableRow } from '../../../components/DeletableRow';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import type { TransplantEvent } from '../../../domain/transplant/event';
import { formatShortDate } from '../../../lib/formatDates';
import { saveRecord } from '../../../services/records.service';
import { markEventReported } from '../../../services/transplant/event.service';
import { EVENT_ICONS } from './eventIcons';

const NOTE_PREVIEW_LENGTH = 80;

function createNotePreview(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const preview = characters.slice(0, NOTE_PREVIEW_LENGTH).join('');
  return characters.length > NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

export function EventRow({ event }: { event: TransplantEvent }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { id, kind, note, reportedOn } = event;
  const title = t(`careTeam.events.kinds.${kind}`);
  const date = formatShortDate(event.date, today);
  const dates = reportedOn
    ? t('careTeam.events.reportedOn', { date, reportedOn: formatShortDate(reportedOn, event.date) })
    : date;

  function markReported(): void {
    runWrite({
      write: (runtime) => markEventReported(runtime, event),
      undo: (runtime) => saveRecord(runtime, 'transplantEvent', event),
      message: t('careTeam.events.markedReported'),
    });
  }

  return (
    <DeletableRow
      icon={EVENT_ICONS[kind]}
      tone={reportedOn ? 'success' : 'warning'}
      title={title}
      subtitle={note ? `${dates}\n${createNotePreview(note)}` : dates}
      onPress={() => navigator.open('TransplantEvent', { eventId: id })}
      onDelete={() => deleteWithUndo('transplantEvent', id, t('careTeam.events.deleted'))}
      action={
        !reportedOn && (
          <Button
            size="small"
            variant="tinted"
            requiresWrite
            label={t('careTeam.events.markReported')}
            accessibleName={t('careTeam.events.markReportedName', { kind: title, date })}
            onPress={markReported}
          />
        )
      }
    />
  );
}
