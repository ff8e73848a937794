import { useGetJournalEntry } from '../../api/generated/journals';
import { EditGate } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { JournalEditor } from './JournalEditor';

export default function EditJournalEntryScreen({ route, navigation }: RouteProps<'EditJournalEntry'>) {
  const query = useGetJournalEntry(useOrganization().orgId, route.params.id);
  return (
    <EditGate
      title="Edit draft"
      query={query}
      lockedMessage="A posted entry never changes. To correct it, void it and post a new entry."
    >
      {(draft, entity) => <JournalEditor entity={entity} draft={draft} onSaved={() => navigation.goBack()} />}
    </EditGate>
  );
}
