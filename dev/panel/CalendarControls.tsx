import { useReducer, type ReactElement } from 'react';

import { formatTime } from '../../src/lib/formatDates';
import { reconcileCalendar } from '../../src/services/appointments/calendarReconciler';
import { getRuntime } from '../../src/services/runtime';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';

const SHOWN_EVENT_COUNT = 5;

export function CalendarControls({ ports }: PanelProps): ReactElement {
  const { calendar } = ports;
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  function changeCalendar(change: () => void): void {
    change();
    void reconcileCalendar(getRuntime(ports)).then(renderAgain);
  }

  return (
    <>
      <PanelChoice
        title="Calendar access"
        values={['undetermined', 'granted', 'denied']}
        initialValue={calendar.access}
        onChange={(access) => changeCalendar(() => Object.assign(calendar, { access }))}
      />
      <PanelChoice
        title="Calendar account"
        values={['present', 'missing']}
        initialValue={calendar.hasWritableCalendar ? 'present' : 'missing'}
        onChange={(state) =>
          changeCalendar(() => Object.assign(calendar, { hasWritableCalendar: state === 'present' }))
        }
      />
      <PanelSection title={`Calendar events: ${calendar.events.size}`}>
        {[...calendar.events].slice(-SHOWN_EVENT_COUNT).map(([eventId, { title, startAt }]) => (
          <PanelButton
            key={eventId}
            label={`Remove ${title}, ${formatTime(startAt)}`}
            onPress={() => changeCalendar(() => calendar.events.delete(eventId))}
          />
        ))}
      </PanelSection>
    </>
  );
}
