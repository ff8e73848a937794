import { View } from 'react-native';
import { useGetSpendRequest } from '../../api/generated/spend';
import { CardGrid, DetailScreen, tw } from '../../components';
import { AttachmentsSection } from '../../components/records';
import { SPEND_TYPES } from '../../components/spend';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { ActivitySection } from './request/ActivitySection';
import { BudgetSection } from './request/BudgetSection';
import { LinesSection } from './request/LinesSection';
import { PathSection } from './request/PathSection';
import { RequestSummary } from './request/RequestSummary';
import { useRequestActions } from './request/useRequestActions';

/** One request, on its own screen or beside a list. */
export function SpendRequestDetail({ id, onDeleted }: { id: string; onDeleted?: () => void }) {
  const query = useGetSpendRequest(useOrganization().orgId, id);
  const { data } = query;
  const { name: entityName } = useEntityScope(data?.entityId);
  const { pinnedActions, menuActions, commentAction, dialogs } = useRequestActions(data, onDeleted);
  return (
    <>
      <DetailScreen
        title={data ? `${SPEND_TYPES[data.type].name} ${data.number}` : 'Request'}
        subtitle={entityName}
        query={query}
        history={data && { type: 'spend_request', id }}
        menuActions={menuActions}
        getPinnedActions={() => pinnedActions}
      >
        {request => (
          <>
            <RequestSummary request={request} />
            <LinesSection request={request} />
            <CardGrid minItemWidth={400}>
              {request.approval && (
                <View style={tw`gap-3`}>
                  <BudgetSection request={request} />
                  <PathSection request={request} />
                </View>
              )}
              <View style={tw`gap-3`}>
                <AttachmentsSection
                  recordType="spend_request"
                  recordId={id}
                  canAdd={request.allowedActions.includes('attach')}
                  showsFirstPicture
                />
                <ActivitySection activity={request.activity} commentAction={commentAction} />
              </View>
            </CardGrid>
          </>
        )}
      </DetailScreen>
      {dialogs}
    </>
  );
}
