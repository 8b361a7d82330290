import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { FluidLimitField, useFluidLimitEditor } from '../../../components/profile/FluidLimitField';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { selectMeasures } from '../../../domain/profile/profile';
import { formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { FormStep } from '../components/FormStep';
import type { StepProps } from '../step';

export function FluidLimitStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { units = 'metric', keepDrinksInMl, fluidLimitMl } = step.draft;
  const { drink } = selectMeasures({ units, keepDrinksInMl });
  const editor = useFluidLimitEditor(drink, fluidLimitMl);
  const hasLimit = editor.typedLimitMl > 0;

  return (
    <FormStep
      step={step}
      form={editor.form}
      title={t('setup.fluidLimit.title')}
      message={t('setup.fluidLimit.message')}
    >
      <Card>
        <View aria-hidden className="-mb-3 items-center pt-2">
          <ProgressRing
            arcDegrees={270}
            size={isStacked ? 232 : 192}
            strokeWidth={16}
            fraction={hasLimit ? 1 : 0}
            color="accent"
          >
            {hasLimit ? (
              <>
                <Text variant="hero">{formatMeasureValue(editor.typedLimitMl, drink)}</Text>
                <Text variant="secondary">{t('setup.fluidLimit.perDay', { unit: getUnitLabel(drink) })}</Text>
              </>
            ) : (
              <Icon icon={Droplet} tone="accent" size={56} strokeWidth={1.75} />
            )}
          </ProgressRing>
        </View>
        <FluidLimitField editor={editor} />
      </Card>
    </FormStep>
  );
}
