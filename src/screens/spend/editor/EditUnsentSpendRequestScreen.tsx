import { Banner } from '../../../components';
import { EntityGate } from '../../../components/records';
import type { RouteProps } from '../../../navigation/types';
import { QueuedDraftGate } from '../../drafts/QueuedDraftGate';
import type { SpendDraftPayload } from './draftPayload';
import { RequestEditor } from './RequestEditor';
import { separateReceipt } from './requestForm';

const TITLE = 'Edit draft';

export default function EditUnsentSpendRequestScreen({ route, navigation }: RouteProps<'EditUnsentSpendRequest'>) {
  return (
    <QueuedDraftGate<SpendDraftPayload> draftId={route.params.draftId}>
      {({ id, entityId, record, payload, refusalMessage }, files) => (
        <EntityGate title={TITLE} entityId={entityId}>
          {entity => (
            <RequestEditor
              title={TITLE}
              entity={entity}
              initialValues={{ ...payload.values, ...separateReceipt(files, payload.receiptName) }}
              status={payload.intent === 'resubmit' ? 'submitted' : 'draft'}
              queuedId={id}
              record={record}
              banner={refusalMessage && <Banner tone="warning" message={`This couldn't be sent. ${refusalMessage}`} />}
              onSaved={() => navigation.goBack()}
            />
          )}
        </EntityGate>
      )}
    </QueuedDraftGate>
  );
}
