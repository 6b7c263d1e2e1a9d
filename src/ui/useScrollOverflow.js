import { useState } from 'react';

/** Reports whether the content of the scroll view that has `scrollViewProps` exceeds its height. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: Math.round(contentHeight - viewportHeight) > 0,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
}
