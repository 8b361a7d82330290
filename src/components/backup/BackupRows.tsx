import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { canRestore } from '../../services/backup/restore.service';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isRestoreAllowed = useQuery(canRestore);
  return (
    <RowGroup>
      <Row
        icon={FileDown}
        title={t('backup.export.title')}
        accessibleName={t('backup.export.title')}
        subtitle={t('backup.export.subtitle')}
        onPress={() => navigator.open('ExportData')}
      />
      <Row
        icon={ArchiveRestore}
        tone="dialysis"
        title={t('backup.restore.title')}
        accessibleName={t('backup.restore.title')}
        subtitle={t('backup.restore.subtitle')}
        requiresWrite={!isRestoreAllowed}
        onPress={() => navigator.open('RestoreData')}
      />
    </RowGroup>
  );
}
