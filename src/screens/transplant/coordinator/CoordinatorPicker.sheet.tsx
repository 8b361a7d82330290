import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { OptionList } from '../../../components/OptionList';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { SheetLayout } from '../../../layouts/Sheet.layout';
import { getCoordinator, listCoordinatorCandidates } from '../../../services/careTeam.service';
import { updateTransplant } from '../../../services/transplant/listing.service';

export function CoordinatorPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const contacts = useQuery(listCoordinatorCandidates);
  const coordinator = useQuery(getCoordinator);

  function selectCoordinator(coordinatorId: string): void {
    const isSaved = runWrite({
      write: (runtime) => updateTransplant(runtime, { coordinatorId }),
      message: t('careTeam.coordinator.saved'),
    });
    if (isSaved) navigator.goBack();
  }

  function openContactForm(): void {
    navigator.goBack();
    navigator.open('CareContactForm', { purpose: 'coordinator' });
  }

  return (
    <SheetLayout
      title={t('careTeam.coordinator.choose')}
      footer={
        <Button
          size="large"
          variant="tinted"
          icon={Plus}
          requiresWrite
          label={t('careTeam.coordinator.newContact')}
          onPress={openContactForm}
        />
      }
    >
      <OptionList
        label={t('careTeam.title')}
        options={contacts.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: t(`careTeam.roles.${role}`),
        }))}
        value={coordinator?.id}
        onChange={selectCoordinator}
      />
    </SheetLayout>
  );
}
