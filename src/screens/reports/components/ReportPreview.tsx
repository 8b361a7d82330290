import { Spinner } from 'heroui-native/spinner';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useColor } from '../../../components/theme';
import { useRuntime } from '../../../contexts/runtime';
import { Header, StackedSubtitle } from '../../../layouts/Header';
import { PageLayout } from '../../../layouts/Page.layout';
import { useReport, type CreateReport } from '../useReport';
import { DeliveryBar } from './DeliveryBar';

interface ReportPreviewProps {
  title: string;
  /** Must keep its identity between renders. */
  createReport: CreateReport;
}

export function ReportPreview({ title, createReport }: ReportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { HtmlPreview } = useRuntime().ports;
  const spinnerColor = useColor('accent');
  const { report, fraction, hasFailed, markFailed, retry } = useReport(createReport);

  if (hasFailed) {
    return (
      <PageLayout title={title}>
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('reports.preview.failedTitle')}
          message={t('reports.preview.failedMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </PageLayout>
    );
  }

  const subtitle =
    report &&
    t('reports.preview.details', {
      count: report.pageCount,
      paper: t(`reports.preview.paper.${report.paper.name}`),
    });
  return (
    <View className="flex-1 bg-background">
      <Header title={title} subtitle={subtitle} />
      {report ? (
        <>
          <View className="px-3">
            <StackedSubtitle subtitle={subtitle} />
          </View>
          <HtmlPreview
            html={report.html}
            label={t('reports.preview.label', { title })}
            onError={markFailed}
          />
          <DeliveryBar report={report} />
        </>
      ) : (
        <View role="status" className="flex-1 items-center justify-center gap-3 px-4">
          <Spinner size="lg" color={spinnerColor} aria-hidden />
          <Text tone="muted" className="text-center">
            {t('reports.preview.loading')}
          </Text>
          <View className="h-2 w-56">
            {fraction > 0 && <ProgressBar label={t('reports.preview.loading')} fraction={fraction} />}
          </View>
        </View>
      )}
    </View>
  );
}
