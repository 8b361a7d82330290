import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { findLicense, splitParagraphs } from './licenses';

export function LicenseTextSheet({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const entry = findLicense(name);
  if (!entry) return <MissingRecordSheet />;

  const { license, text = t('settings.licenses.usedUnder', { name, license }) } = entry;
  return (
    <SheetLayout title={name} subtitle={license}>
      {splitParagraphs(text).map((paragraph, index) => (
        <Text key={index} variant="secondary" tone="foreground">
          {paragraph}
        </Text>
      ))}
    </SheetLayout>
  );
}
