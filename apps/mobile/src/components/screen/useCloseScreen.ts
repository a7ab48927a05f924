import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

/**
 * The returned function removes the calling screen and the `count - 1` screens below it. Unlike
 * `goBack`, it leaves a screen that was pushed above since, and does nothing the second time.
 */
export function useCloseScreen(): (count?: number) => void {
  const navigation = useNavigation();
  const route = useRoute();
  return (count = 1) =>
    navigation.dispatch({
      ...StackActions.pop(count),
      source: route.key,
      target: navigation.getState()?.key,
    });
}
