import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useWrite } from '../../../contexts/useWrite';
import { deleteRecord } from '../../../services/records.service';
import { markSampleSent } from '../../../services/transplant/sample.service';

/** Records an antibody sample sent today, with Undo. */
export function MarkSentButton(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();

  function markSent(): void {
    runWrite({
      write: markSampleSent,
      undo: (runtime, sample) => deleteRecord(runtime, 'antibodySample', sample.id),
      message: t('pra.sample.markedSent'),
    });
  }

  return (
    <Button variant="tinted" size="small" requiresWrite label={t('pra.sample.markSent')} onPress={markSent} />
  );
}
