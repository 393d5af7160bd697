import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until measured, and the `onLayout` that measures it. */
export function useContainerWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports 0 on the web; keeping the width saves drawing it again.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }, []);
  return [width, onLayout];
}
