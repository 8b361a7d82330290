import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '../../../components/Toggle';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { areRemindersStopped, setRemindersStopped } from '../../../services/transplant/listing.service';

export function StopRemindersToggle({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (
    <Toggle
      label={t('transplant.listingEnd.stopReminders')}
      description={t('transplant.listingEnd.stopRemindersHint')}
      isOn={useQuery(areRemindersStopped)}
      requiresWrite
      className={className}
      onChange={(isStopped) => runWrite({ write: (runtime) => setRemindersStopped(runtime, isStopped) })}
    />
  );
}
