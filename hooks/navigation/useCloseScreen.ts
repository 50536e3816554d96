import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns a function that removes the caller's own screen. After an `await`,
 * `goBack` would remove whichever screen the user has reached by then.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const state = navigation.getState();
    if (!state?.routes.some(({ key }) => key === route.key)) return;
    navigation.dispatch({ ...StackActions.pop(), target: state.key });
  };
}
