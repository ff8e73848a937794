import { EntityGate } from '../../components/records';
import type { RouteProps } from '../../navigation/types';
import { JournalEditor } from './JournalEditor';

export default function NewJournalEntryScreen({ route, navigation }: RouteProps<'NewJournalEntry'>) {
  return (
    <EntityGate title="New journal entry" entityId={route.params?.entityId}>
      {entity => <JournalEditor entity={entity} onSaved={({ id }) => navigation.replace('JournalEntry', { id })} />}
    </EntityGate>
  );
}
