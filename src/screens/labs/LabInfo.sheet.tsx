import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PointList } from '../../components/PointList';
import { Text } from '../../components/Text';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { SheetLayout } from '../../layouts/Sheet.layout';
import type { TestDescription } from '../../ports/TestInfo';
import { findLabTest, loadTestDescription } from '../../services/labs/labTests.service';

export function LabInfoSheet({ testId }: { testId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const test = useQuery(findLabTest, testId);
  const [info, setInfo] = useState<TestDescription | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    void loadTestDescription(runtime, testId).then((description) => setInfo(description ?? 'unavailable'));
  }, [runtime, testId]);

  if (!test) return <MissingRecordSheet />;
  return (
    <SheetLayout title={test.name}>
      {typeof info === 'string' ? (
        <Text tone="muted">{t(`labs.info.${info}`)}</Text>
      ) : (
        <>
          <PointList
            points={[
              { icon: FlaskConical, tone: 'labs', title: t('labs.info.summary'), message: info.summary },
              { icon: HeartPulse, tone: 'labs', title: t('labs.info.relevance'), message: info.relevance },
            ]}
          />
          <Text variant="secondary" className="rounded-2xl bg-inset px-3.5 py-3">
            {t('labs.info.note')}
          </Text>
        </>
      )}
    </SheetLayout>
  );
}
