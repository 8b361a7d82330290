import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { useNavigator } from '../../contexts/navigator';
import { ListLayout } from '../../layouts/List.layout';
import { CONTENT_LICENSES, LIBRARY_LICENSES } from './licenses';

const SECTIONS = [
  { key: 'content', entries: CONTENT_LICENSES },
  { key: 'libraries', entries: LIBRARY_LICENSES },
] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <ListLayout
      title={t('settings.licenses.title')}
      sections={SECTIONS.map(({ key, entries }) => ({
        key,
        title: t(`settings.licenses.${key}`),
        items: entries.map((entry) => ({ ...entry, id: entry.name })),
      }))}
      renderRow={({ name, license }) => (
        <Row title={name} subtitle={license} onPress={() => navigator.open('LicenseText', { name })} />
      )}
    />
  );
}
