import { useNavigation, useRoute } from '@react-navigation/native';

/** Gives a check for late work, as a closed screen that goes back would close another. */
export function useStillOpen(): () => boolean {
  const navigation = useNavigation();
  const route = useRoute();
  return () => navigation.getState()?.routes.some(({ key }) => key === route.key) ?? false;
}
