import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row that a swipe or a screen reader action deletes. The screen that the row opens must also offer Delete,
 * for people who use neither.
 */
export function DeletableRow({ onDelete, ...rowProps }: RowProps & { onDelete(): void }): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A list recycles this row for another record, which must not inherit an open Delete button.
  useEffect(() => swipeableRef.current?.reset(), [rowProps.title, rowProps.subtitle, rowProps.spokenValue]);

  function renderDeleteAction(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden className="flex-row">
        <Touchable
          label={t('common.delete')}
          focusable={false}
          tabIndex={-1}
          requiresWrite
          className="w-24 items-center justify-center gap-1 bg-danger"
          onPress={() => {
            swipeable.reset();
            onDelete();
          }}
        >
          <Icon icon={Trash} tone="onFill" />
          <Text variant="axis" tone="onFill" className="font-semibold">
            {t('common.delete')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteAction(swipeable)}
    >
      <View className="bg-surface">
        <Row
          {...rowProps}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
        />
      </View>
    </Swipeable>
  );
}
