import {useMemo, useState} from 'react';

/**
 * Returns `[size, measureProps]`. `size` is in whole points, and null until the view that takes `measureProps` has a
 * width. Their `ref` measures it before its first frame is drawn, and their `onLayout` follows each later change.
 */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const measureProps = useMemo(() => {
    const updateSize = (width, height) => {
      if (width > 0) {
        setSize((previous) => (previous?.width === width && previous.height === height ? previous : {width, height}));
      }
    };
    return {
      ref: (view) => updateSize(view?.offsetWidth, view?.offsetHeight),
      onLayout: ({nativeEvent: {layout}}) => updateSize(Math.round(layout.width), Math.round(layout.height)),
    };
  }, []);
  return [size, measureProps];
}
