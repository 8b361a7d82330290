import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useWrite } from '../../contexts/useWrite';
import { profileSchema } from '../../domain/profile/profile';
import { requestLink } from '../../services/link.service';
import { completeSetup } from '../../services/profile.service';
import type { Runtime } from '../../services/runtime';
import type { SetupDraft, StepProps } from './step';
import { DisclaimerStep } from './steps/DisclaimerStep';
import { FluidLimitStep } from './steps/FluidLimitStep';
import { ModalityStep } from './steps/ModalityStep';
import { NameStep } from './steps/NameStep';
import { SyncStep } from './steps/SyncStep';
import { UnitsStep } from './steps/UnitsStep';
import { WelcomeStep } from './steps/WelcomeStep';

/** In order. Units precede the fluid limit, which is typed in the chosen drink unit. */
const STEPS: readonly { name: string; Step: ComponentType<StepProps> }[] = [
  { name: 'SetupWelcome', Step: WelcomeStep },
  { name: 'SetupName', Step: NameStep },
  { name: 'SetupModality', Step: ModalityStep },
  { name: 'SetupUnits', Step: UnitsStep },
  { name: 'SetupFluidLimit', Step: FluidLimitStep },
  { name: 'SetupSync', Step: SyncStep },
  { name: 'SetupDisclaimer', Step: DisclaimerStep },
];

const setupAnswersSchema = profileSchema.pick({
  displayName: true,
  modality: true,
  units: true,
  keepDrinksInMl: true,
  fluidLimitMl: true,
});

function finishSetup(runtime: Runtime, draft: SetupDraft): void {
  completeSetup(runtime, setupAnswersSchema.parse(draft));
  if (draft.storageChoice === 'synced') requestLink(runtime, '/settings/sync');
}

const Stack = createNativeStackNavigator();

/** Holds the answers in memory, and writes nothing until the last step. */
export function SetupScreen(): ReactElement {
  const runWrite = useWrite();
  const [draft, setDraft] = useState<SetupDraft>({});

  function updateDraft(answers: SetupDraft): void {
    setDraft((current) => ({ ...current, ...answers }));
  }

  function finishStep(index: number, answers: SetupDraft, navigation: NavigationProp<ParamListBase>): void {
    Keyboard.dismiss();
    updateDraft(answers);
    const nextStep = STEPS[index + 1];
    if (nextStep) navigation.navigate(nextStep.name);
    else runWrite({ write: (runtime) => finishSetup(runtime, { ...draft, ...answers }) });
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {STEPS.map(({ name, Step }, index) => (
        <Stack.Screen key={name} name={name}>
          {({ navigation }) => (
            <Step
              draft={draft}
              index={index}
              lastIndex={STEPS.length - 1}
              onChange={updateDraft}
              onContinue={(answers) => finishStep(index, answers, navigation)}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
