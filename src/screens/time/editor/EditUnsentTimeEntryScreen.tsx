import type { RouteProps } from '../../../navigation/types';
import { QueuedDraftGate } from '../../drafts/QueuedDraftGate';
import type { TimeDraftPayload } from './draftPayload';
import { DraftTimeEditor } from './DraftTimeEditor';

export default function EditUnsentTimeEntryScreen({ route }: RouteProps<'EditUnsentTimeEntry'>) {
  return (
    <QueuedDraftGate<TimeDraftPayload> draftId={route.params.draftId}>
      {draft => (
        <DraftTimeEditor
          title="Edit draft"
          draft={draft}
          userId={draft.payload.body.userId ?? undefined}
          entityId={draft.entityId}
          getInitialValues={() => draft.payload.values}
        />
      )}
    </QueuedDraftGate>
  );
}
