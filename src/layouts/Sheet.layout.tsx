import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withUniwind } from 'uniwind';

import { IconButton } from '../components/Button';
import { TextInputContext } from '../components/forms/InputBox';
import { Text } from '../components/Text';
import { useColor, useIsStacked } from '../components/theme';
import { useRuntime } from '../contexts/runtime';
import { hideToast } from '../contexts/toast';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const MAX_WIDTH = 600;
const HANDLE_HEIGHT = 24;
const CORNER_RADIUS = 32;

const SHEET_INPUT: { Input: ComponentType<TextInputProps> } = { Input: withUniwind(BottomSheetTextInput) };

interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  canDragToClose?: boolean;
}

/** The frame of a route whose presentation is `sheet`. It is as tall as its content, up to the window. */
export function SheetLayout({
  title,
  subtitle,
  children,
  footer,
  canDragToClose = true,
}: SheetLayoutProps): ReactElement {
  // Bound to this route, so a second tap on Close cannot also close the page below.
  const { goBack } = useNavigation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [contentHeight, setContentHeight] = useState(window.height / 2);
  const { scrollViewRef, contentRef, handleViewportLayout } = useFocusedInputScroll();
  const [footerHeight, setFooterHeight] = useState(0);

  // An earlier toast would cover the last field.
  const runtime = useRuntime();
  useEffect(() => hideToast(runtime), [runtime]);

  const topInset = insets.top + 12;
  const fullHeight = HANDLE_HEIGHT + contentHeight + footerHeight;
  const height = Math.min(fullHeight, window.height - topInset);
  const hasFooterBorder = footer !== undefined && height < fullHeight;
  const sideMargin = Math.max(0, (window.width - insets.left - insets.right - MAX_WIDTH) / 2);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={goBack} className="flex-1">
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        className="absolute inset-0 bg-backdrop"
        onPress={goBack}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose={canDragToClose}
        onClose={goBack}
        topInset={topInset}
        keyboardBlurBehavior="restore"
        containerStyle={{ marginHorizontal: sideMargin }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <TextInputContext value={SHEET_INPUT}>
          <BottomSheetScrollView
            ref={scrollViewRef}
            onLayout={handleViewportLayout}
            keyboardShouldPersistTaps="handled"
          >
            <View
              ref={contentRef}
              className="gap-4 px-5 pb-3"
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            >
              <SheetHeader title={title} subtitle={subtitle} onClose={goBack} />
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            className={cn(
              'gap-3 border-t px-5 pt-2',
              hasFooterBorder ? 'border-separator' : 'border-transparent',
            )}
            style={{ paddingBottom: 12 + (isKeyboardVisible ? 0 : insets.bottom) }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </TextInputContext>
      </BottomSheet>
    </View>
  );
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetLayoutProps, 'title' | 'subtitle'> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const subtitleText = subtitle ? <Text variant="secondary">{subtitle}</Text> : null;
  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!isStacked && subtitleText}
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {isStacked && subtitleText}
    </View>
  );
}

function SheetBackground(): ReactElement {
  return (
    <View
      className="absolute inset-0"
      style={{
        backgroundColor: useColor('surface'),
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
      }}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1.5 w-9 rounded-full bg-separator" />
    </View>
  );
}
