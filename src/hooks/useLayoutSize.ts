import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/models/geometry';

/** `size` is null until the view that receives `onLayout` has a non-empty layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }, []);
  return {size, onLayout};
}
