import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const COLUMN_CLASSES = 'w-full max-w-lg self-center px-5';
/** Leaves room for a message between the focused field and the footer. */
const FIELD_MESSAGE_HEIGHT = 64;

interface StepFrameProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer: ReactNode;
}

/** A full-window column at a readable width. */
export function StepFrame({ header, children, footer }: StepFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className={COLUMN_CLASSES}>{header}</View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={`${COLUMN_CLASSES} grow gap-5 py-3`}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className={`${COLUMN_CLASSES} gap-2 bg-background pt-2 pb-4`}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
