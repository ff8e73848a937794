import { useFormContext, useWatch } from 'react-hook-form';
import { getListSpendRequestsQueryKey, listSpendRequests, useListSpendRequests } from '../../../api/generated/spend';
import { FormPickerField, FormRow, FormSection, type PickerSource } from '../../../components';
import { createMemberSource } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { useCanViewAllSpend } from '../spendOptions';
import type { RequestValues } from './requestForm';

const getPurchaseParams = (entityId: string) => ({ entity: entityId, type: 'purchase', status: 'approved' } as const);

function createPurchaseSource(orgId: string, entityId: string): PickerSource {
  const params = getPurchaseParams(entityId);
  return {
    queryKey: getListSpendRequestsQueryKey(orgId, params),
    searchOptions: async (search, signal) => {
      const { items } = await listSpendRequests(orgId, { ...params, search }, undefined, signal);
      return items.map(({ id, description, number, vendorName, amount, currency }) => ({
        value: id,
        label: description,
        description: joinFacts([number, vendorName, formatMoney(amount, currency)]),
      }));
    },
  };
}

/** The purchase request that this one spends, and whom it pays. Each appears only where there is a choice. */
export function LinksSection({ entityId }: { entityId: string }) {
  const { orgId } = useOrganization();
  const { control, formState } = useFormContext<RequestValues>();
  const type = useWatch({ control, name: 'type' });
  const openPurchases = useListSpendRequests(orgId, { ...getPurchaseParams(entityId), limit: 1 });
  const hasPurchases = Boolean(openPurchases.data?.items.length || formState.defaultValues?.purchaseRequest);
  const showsPurchase = type !== 'purchase' && hasPurchases;
  const showsPayee = useCanViewAllSpend() && type === 'reimbursement';
  if (!showsPurchase && !showsPayee) {
    return null;
  }
  return (
    <FormSection>
      <FormRow stacksOnPhone>
        {showsPurchase && (
          <FormPickerField
            control={control}
            name="purchaseRequest"
            label="Purchase request"
            placeholder="None"
            clearLabel="None"
            hint="Link it if this was approved in advance, so the budget counts it once."
            source={createPurchaseSource(orgId, entityId)}
          />
        )}
        {showsPayee && (
          <FormPickerField
            control={control}
            name="payee"
            label="Pay to"
            placeholder="You"
            clearLabel="You"
            source={createMemberSource(orgId, entityId)}
          />
        )}
      </FormRow>
    </FormSection>
  );
}
