import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

import type {RouteParams} from './routes';

/** For screens only. A sheet returns a result, and its caller navigates. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
