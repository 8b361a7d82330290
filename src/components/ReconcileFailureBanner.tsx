import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../contexts/runtime';
import { useQuery } from '../contexts/useQuery';
import type { Reconciler } from '../services/reconcile/reconciler';
import { getReconcileFailure, runReconciler } from '../services/reconcile/runReconciler';
import { Banner } from './Banner';

interface ReconcileFailureBannerProps {
  reconciler: Reconciler;
  title: string;
  message?: string;
}

/** Renders, with Retry, only when the last run of `reconciler` failed. */
export function ReconcileFailureBanner({
  reconciler,
  ...text
}: ReconcileFailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const failure = useQuery(getReconcileFailure, reconciler.name);
  if (failure === undefined) return null;

  const action = { label: t('common.retry'), onPress: () => void runReconciler(runtime, reconciler) };
  return <Banner isAlert icon={TriangleAlert} tone="danger" action={action} {...text} />;
}
