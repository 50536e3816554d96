import {
  StackActions,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from '@/types/navigation';

/** Returns a function that closes the pushed screens and shows a tab. */
export function useOpenTab() {
  const navigation = useNavigation();

  return useCallback(
    (tab: NavigatorScreenParams<TabParamList>) =>
      navigation.dispatch(StackActions.popTo('Tabs', tab)),
    [navigation]
  );
}
