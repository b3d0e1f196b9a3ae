import {useNavigationState, useRoute} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';

/**
 * Mounts `children` once their route is one of the top two, which a back swipe
 * can reveal. A launch that restores a deep stack then loads only those two.
 */
export function LazyStackContent({children}: {children: ReactNode}) {
  const {key} = useRoute();
  const isNearTop = useNavigationState(({routes}) =>
    routes.slice(-2).some(route => route.key === key),
  );
  const [isMounted, setIsMounted] = useState(isNearTop);
  if (isNearTop && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? children : null;
}
