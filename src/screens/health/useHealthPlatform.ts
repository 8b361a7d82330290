import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import type { HealthAccess } from '../../domain/health/sample';
import type { HealthPlatformName } from '../../ports/HealthPlatform';
import { reconcileHealth } from '../../services/health/healthReconciler';
import { enableAccess } from '../../services/health/healthSettings.service';
import { requestHealthPermission } from '../../services/health/healthStatus.service';

interface HealthPlatformControls {
  platformName: HealthPlatformName;
  /** The name that the patient reads: "Apple Health" or "Health Connect". */
  platform: string;
  /** Prompts, then turns the switch on whatever the answer, so that a later permission takes effect. */
  requestAccess(access: HealthAccess): void;
  openPlatformApp(): void;
}

export function useHealthPlatform(): HealthPlatformControls {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { healthPlatform } = runtime.ports;
  const platform = t(`health.platformNames.${healthPlatform.name}`);

  function showFailure(): void {
    showToast(runtime, { message: t('health.actionFailed', { platform }), isError: true });
  }

  async function requestAndEnable(access: HealthAccess): Promise<void> {
    await requestHealthPermission(runtime, access);
    enableAccess(runtime, access);
    await reconcileHealth(runtime);
  }

  return {
    platformName: healthPlatform.name,
    platform,
    requestAccess: (access) => void requestAndEnable(access).catch(showFailure),
    openPlatformApp: () => void healthPlatform.openPlatformApp().catch(showFailure),
  };
}
