import type { RouteProps } from '../../navigation/types';
import { PartyList, type PartyListView } from './PartyList';

// prettier-ignore
const VIEWS: PartyListView[] = [
  { value: 'active', label: 'Active', kind: 'customer', emptyMessage: 'Add the people and companies that you invoice.' },
  { value: 'archived', label: 'Archived', kind: 'customer', isArchive: true, emptyMessage: 'An archived customer keeps its history, and leaves the pickers.' },
];

export default function CustomersScreen({ route, navigation }: RouteProps<'Customers'>) {
  return (
    <PartyList
      title="Customers"
      icon="account-multiple-outline"
      importKind="customers"
      views={VIEWS}
      params={route.params}
      onChangeParams={changes => navigation.setParams(changes)}
    />
  );
}
