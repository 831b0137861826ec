import { useNavigation } from '@react-navigation/native';

/** Returns the action of Done, which ends a run of one customer's cars and offers to invoice today's. */
export function useFinishLot() {
  const navigation = useNavigation();
  return ({ customerId, customerName }) =>
    navigation.popTo('NewInvoice', { customerId, customerName, preselectToday: true });
}
