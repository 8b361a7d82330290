import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns `estimatedWidth` until the view that receives the handler has been laid out. */
export function useMeasuredWidth(estimatedWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(estimatedWidth);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
