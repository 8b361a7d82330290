import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuery } from '../contexts/useQuery';
import { getUrgentContact } from '../services/careTeam.service';
import { Banner } from './Banner';
import { Button } from './Button';
import { useHandOff } from './contacts/useHandOff';

interface SafetyPromptProps {
  level: 'careTeam' | 'emergency';
  /** One sentence that names what the patient entered. */
  reason?: string;
}

/** Tells the patient whom to call, with a call button when a care team number is saved. It never blocks saving. */
export function SafetyPrompt({ level, reason }: SafetyPromptProps): ReactElement {
  const { t } = useTranslation();
  const handOff = useHandOff();
  const contact = useQuery(getUrgentContact);
  return (
    <View className="gap-2">
      <Banner isAlert icon={TriangleAlert} tone="danger" title={t(`safety.${level}`)} message={reason} />
      {level === 'careTeam' && contact && (
        <Button
          tone="danger"
          icon={Phone}
          label={t('careTeam.handOff.call.namedAction', { name: contact.name })}
          onPress={() => handOff.call(contact.phone)}
        />
      )}
    </View>
  );
}
