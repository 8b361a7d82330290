import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useNavigator } from '../../contexts/navigator';
import { usePostponedReload } from '../../contexts/timeZoneReload';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { RestoreBody } from './components/RestoreBody';
import { useRestore, type RestoreTask } from './useRestore';

function RestoreAction({ task }: { task: RestoreTask }): ReactElement | null {
  const { t } = useTranslation();
  const { state, restoreCount } = task;
  if (state.step !== 'choose' && state.step !== 'review' && state.step !== 'failed') return null;

  if (state.step === 'choose' || restoreCount === 0) {
    const isFirstFile = state.step === 'choose' && !state.problem;
    return (
      <Button
        size="large"
        variant={state.step === 'choose' ? 'solid' : 'neutral'}
        label={t(isFirstFile ? 'backup.restore.choose' : 'backup.restore.chooseAnother')}
        onPress={() => void task.chooseFile()}
      />
    );
  }
  return (
    <Button
      size="large"
      label={
        state.step === 'failed' ? t('common.retry') : t('backup.restore.confirm', { count: restoreCount })
      }
      onPress={() => void task.restoreRecords(state.plan)}
    />
  );
}

export function RestoreDataSheet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const task = useRestore();
  const { step } = task.state;

  usePostponedReload();
  // The sheet stays open while it writes, so that Erase all data cannot run at the same time.
  usePreventRemove(step === 'restore', () => {});
  useEffect(() => {
    if (step === 'done') navigator.goBack();
  }, [navigator, step]);

  return (
    <SheetLayout
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.subtitle')}
      canDragToClose={step !== 'restore'}
      footer={<RestoreAction task={task} />}
    >
      <RestoreBody task={task} />
    </SheetLayout>
  );
}
