import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useNavigator } from '../../contexts/navigator';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { VitalsPrompt } from './components/VitalsPrompt';

/** Repeats the safety prompt after Save, because the keyboard can cover the one in the form. */
export function VitalsAlertSheet({ readingId }: { readingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const reading = useOpenedRecord('vitalReading', readingId);
  if (!reading) return <MissingRecordSheet />;
  return (
    <SheetLayout
      title={t('vitals.saved')}
      footer={<Button size="large" variant="neutral" label={t('common.done')} onPress={navigator.goBack} />}
    >
      <VitalsPrompt values={reading} />
    </SheetLayout>
  );
}
