import BookOpen from 'lucide-react-native/icons/book-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useWrite } from '../../../contexts/useWrite';
import type { LabTest } from '../../../domain/labs/lab';
import { DetailPaneContext } from '../../../layouts/pane';
import { deleteCustomLabTest, undeleteCustomLabTest } from '../../../services/labs/labTests.service';

export function TestActions({ test, hasRange }: { test: LabTest; hasRange: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const isDetailPane = use(DetailPaneContext);
  const testId = test.id;
  const rangeSource = t(test.usesDefaultRange ? 'labs.testForm.default' : 'labs.testForm.own');

  function deleteTest(): void {
    const isDeleted = runWrite({
      write: (runtime) => deleteCustomLabTest(runtime, testId),
      undo: (runtime, resultIds) => undeleteCustomLabTest(runtime, testId, resultIds),
      message: t('labs.detail.deleted', { name: test.name }),
    });
    if (isDeleted && !isDetailPane) navigator.goBack();
  }

  return (
    <RowGroup>
      <Row
        icon={BookOpen}
        tone="labs"
        title={t('labs.info.title')}
        subtitle={t('labs.info.subtitle')}
        onPress={() => navigator.open('LabInfo', { testId })}
      />
      <Row
        icon={SlidersHorizontal}
        tone="labs"
        title={t('labs.testForm.title')}
        subtitle={hasRange ? rangeSource : t('labs.range.none')}
        requiresWrite
        onPress={() => navigator.open('LabTest', { testId })}
      />
      {test.custom && (
        <Row
          icon={Trash}
          tone="danger"
          title={t('labs.detail.delete')}
          subtitle={t('labs.detail.deleteHint')}
          hasChevron={false}
          requiresWrite
          onPress={deleteTest}
        />
      )}
    </RowGroup>
  );
}
