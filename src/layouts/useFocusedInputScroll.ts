import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type LayoutChangeEvent, type View } from 'react-native';

interface FocusedInputScroll {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
}

/** A tall sheet shrinks when the keyboard opens. This keeps the focused input in the middle of what remains. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const content = contentRef.current;
    if (!content || !Keyboard.isVisible()) return;
    content.measure((_x, _y, _width, contentHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content,
        (_left, top, _inputWidth, inputHeight) => {
          const centeredOffset = top + (inputHeight - layout.height) / 2;
          const y = Math.max(0, Math.min(centeredOffset, contentHeight - layout.height));
          scrollViewRef.current?.scrollTo({ y, animated: false });
        },
      );
    });
  }

  return { scrollViewRef, contentRef, handleViewportLayout };
}
