import { useGetSpendRequest } from '../../../api/generated/spend';
import { Banner } from '../../../components';
import { EditGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { RequestEditor } from './RequestEditor';
import { getRequestValues } from './requestForm';

export default function EditSpendRequestScreen({ route, navigation }: RouteProps<'EditSpendRequest'>) {
  const query = useGetSpendRequest(useOrganization().orgId, route.params.id);
  return (
    <EditGate
      title="Edit request"
      query={query}
      lockedMessage="Only its requester can edit a request, and only until it is decided."
    >
      {(request, entity) => (
        <RequestEditor
          title={`Edit ${request.number}`}
          entity={entity}
          initialValues={getRequestValues(request)}
          status={request.status}
          record={{ id: request.id, version: request.version }}
          banner={
            request.status === 'changes_requested' &&
            request.comment && (
              <Banner
                tone="warning"
                icon="comment-question-outline"
                message={`${request.approver?.name ?? 'Your approver'} asked for changes: “${request.comment}”`}
              />
            )
          }
          onSaved={() => navigation.goBack()}
        />
      )}
    </EditGate>
  );
}
