import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { useNavigator } from '../contexts/navigator';
import { PageLayout } from './Page.layout';
import { SheetLayout } from './Sheet.layout';

/** Replaces a page whose record was deleted or never existed. */
export function MissingRecordPage({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <PageLayout title={title}>
      <EmptyState
        icon={SearchX}
        tone="accent"
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
      >
        <Button label={t('common.missingRecord.action')} onPress={navigator.goBack} />
      </EmptyState>
    </PageLayout>
  );
}

/** Replaces a sheet whose record was deleted or never existed. */
export function MissingRecordSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetLayout title={t('common.missingRecord.title')}>
      <Text tone="muted">{t('common.missingRecord.message')}</Text>
    </SheetLayout>
  );
}
