import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Ways to leave the calling screen after a request. By then it may have been closed, or covered by a tapped push, and
 * `goBack` and `replace` would act on whichever screen is on top.
 */
export function useLeaveScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchForRoute(action) {
    const stack = navigation.getState();

    if (stack.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...action, source: route.key, target: stack.key });
    }
  }

  return {
    closeScreen: () => dispatchForRoute(StackActions.pop()),
    replaceScreen: (routeName, params) => dispatchForRoute(StackActions.replace(routeName, params)),
  };
}
