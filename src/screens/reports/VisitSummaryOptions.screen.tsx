import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RangeSelector, useRangeSelection } from '../../components/RangeSelector';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsTablet } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { useNavigator } from '../../contexts/navigator';
import { useToday } from '../../contexts/useQuery';
import { formatDateRange } from '../../i18n/format';
import { PageLayout } from '../../layouts/Page.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { VISIT_SECTIONS, type VisitSection } from '../../reports/visitOptions';
import { VisitSummaryScreen } from './VisitSummary.screen';

export function VisitSummaryOptionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const isTablet = useIsTablet();
  const selection = useRangeSelection(30);
  const [sections, setSections] = useState<readonly VisitSection[]>(VISIT_SECTIONS);
  const previewParams = { ...selection.range, sectionList: sections.join(',') };
  const hasSections = sections.length > 0;

  return (
    <TwoPaneLayout detail={hasSections && <VisitSummaryScreen {...previewParams} />}>
      <PageLayout title={t('reports.visit.title')} subtitle={formatDateRange(selection.range, today)}>
        <Card>
          <RangeSelector selection={selection} />
        </Card>
        <SectionHeader
          title={t('reports.visit.include')}
          aside={t('reports.visit.includedCount', {
            includedCount: sections.length,
            sectionCount: VISIT_SECTIONS.length,
          })}
        />
        <RowGroup>
          {VISIT_SECTIONS.map((section) => (
            <Toggle
              key={section}
              label={t(`reports.sections.${section}.title`)}
              description={t(`reports.sections.${section}.hint`)}
              isOn={sections.includes(section)}
              onChange={(isOn) =>
                setSections(isOn ? [...sections, section] : sections.filter((other) => other !== section))
              }
            />
          ))}
        </RowGroup>
      </PageLayout>
      {!(isTablet && hasSections) && (
        <View className="w-full max-w-2xl gap-2 self-center px-4 py-3">
          {!hasSections && (
            <Text role="alert" variant="secondary" className="text-center">
              {t('reports.visit.noSections')}
            </Text>
          )}
          <Button
            label={t('reports.visit.preview')}
            isDisabled={!hasSections}
            onPress={() => navigator.open('VisitSummary', previewParams)}
          />
        </View>
      )}
    </TwoPaneLayout>
  );
}
