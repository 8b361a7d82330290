import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { useQuery } from '../../contexts/useQuery';
import type { CalendarAccess } from '../../ports/Calendar';
import { getCalendarAccess, requestCalendarAccess } from '../../services/appointments/calendarAccess.service';

interface CalendarAccessControl {
  access: CalendarAccess;
  /** Shows the system prompt or, after a denial, the system settings. Never rejects. */
  requestAccess(): Promise<CalendarAccess>;
}

export function useCalendarAccess(): CalendarAccessControl {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const access = useQuery(getCalendarAccess);

  async function requestAccess(): Promise<CalendarAccess> {
    await requestCalendarAccess(runtime).catch(() =>
      showToast(runtime, { message: t('appointments.calendar.accessFailed'), isError: true }),
    );
    return getCalendarAccess(runtime);
  }

  return { access, requestAccess };
}
