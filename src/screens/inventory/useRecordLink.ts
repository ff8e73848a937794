import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';

type LinkedRoute = 'PurchaseOrder' | 'Job' | 'JournalEntry' | 'SpendRequest' | 'Product' | 'Party';

/** Returns a function that gives the press which opens a record, or undefined when the member cannot open it. */
export function useRecordLink() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  return (route: LinkedRoute, id: string | null | undefined) =>
    id && canOpenRoute(route) ? () => navigation.push(route, { id }) : undefined;
}
