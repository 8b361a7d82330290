import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useMeasures } from '../../../contexts/useQuery';
import type { SessionDraft } from '../../../domain/dialysis/session';
import { calculateUfMl, calculateWeightLossKg } from '../../../domain/dialysis/ultrafiltration';
import { formatSessionWeights, formatUf } from '../../../i18n/formatDialysis';

/** Shows the UF while the patient types, beside the weight loss for hemodialysis. */
export function LiveResult({ draft }: { draft: SessionDraft }): ReactElement {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const ufMl = calculateUfMl(draft);
  const weightChange =
    calculateWeightLossKg(draft) === undefined ? undefined : formatSessionWeights(draft, weight);
  const isFluidKept = ufMl !== undefined && ufMl < 0;

  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-2xl bg-dialysis/12 px-4 py-2"
    >
      <Text variant="label" tone="dialysis">
        {weightChange ?? t(isFluidKept ? 'dialysis.result.kept' : 'dialysis.result.removed')}
      </Text>
      {ufMl === undefined ? (
        <Text variant="secondary" tone="dialysis">
          {t(draft.kind === 'pdManual' ? 'dialysis.result.needsVolumes' : 'dialysis.detail.noUf')}
        </Text>
      ) : (
        <Text variant="stat" tone="dialysis">
          {formatUf(ufMl)}
        </Text>
      )}
    </View>
  );
}
