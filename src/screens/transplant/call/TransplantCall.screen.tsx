import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { PageLayout } from '../../../layouts/Page.layout';
import { HospitalBag } from '../bag/HospitalBag';
import { CallFacts } from './CallFacts';
import { CenterCard } from './CenterCard';

export function TransplantCallScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout
      title={t('transplant.call.title')}
      subtitle={t('transplant.call.subtitle')}
      secondColumn={
        <>
          <HospitalBag />
          <Text variant="secondary" className="px-1.5">
            {t('transplant.call.advice')}
          </Text>
        </>
      }
    >
      <CenterCard />
      <SectionHeader title={t('transplant.call.mayAsk')} />
      <CallFacts />
    </PageLayout>
  );
}
