import { useNavigation } from '@react-navigation/native';

/** Returns the action of Done, which ends a run of one customer's cars and shows today's. */
export function useFinishLot() {
  const navigation = useNavigation();
  return () => navigation.popToTop();
}
