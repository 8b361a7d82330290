import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The way to delete a record without a swipe. `label` defaults to "Delete". */
export function DeleteButton({ label, onPress }: { label?: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="tinted"
      tone="danger"
      icon={Trash}
      requiresWrite
      label={label ?? t('common.delete')}
      onPress={onPress}
    />
  );
}
