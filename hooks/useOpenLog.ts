import { StackActions, useNavigation } from '@react-navigation/native';

import type { TabParamList } from '@/types/navigation';

/** Returns a function that leaves the pushed screens for the Log tab, filtered by `params`. */
export function useOpenLog(params: TabParamList['Log']): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Log', params }));
}
