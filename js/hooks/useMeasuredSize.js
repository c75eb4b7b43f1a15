import {useCallback, useState} from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view that takes `onLayout` has a non-empty layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback((event) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0) {
      setSize((previous) => (previous?.width === width && previous.height === height ? previous : {width, height}));
    }
  }, []);
  return [size, onLayout];
}
