import { addWeeks } from 'date-fns';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createDelegation, useListApprovers } from '../../../api/generated/delegations';
import {
  createDateSchema,
  FormDateField,
  FormRow,
  FormSelectField,
  FormSheet,
  ListSkeleton,
  QueryBoundary,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission, useProfile } from '../../../hooks/useOrganization';
import { toDate, toIsoDate } from '../../../utils/dates';
import { toApproverOption } from '../approverOptions';
import { describeDelegation } from './delegationText';

const schema = z.object({
  delegatorId: z.string().min(1, 'Choose who is away.'),
  delegateId: z.string().min(1, 'Choose who approves meanwhile.'),
  startDate: createDateSchema(),
  endDate: createDateSchema(),
});

/** It is open while mounted. */
export function DelegationSheet({ onClose }: { onClose: () => void }) {
  const { orgId, today } = useEntityScope();
  const userId = useProfile().id;
  const canDelegateForOthers = useHasPermission('approval_policies.manage');
  const defaultDelegatorId = useHasPermission('spend.approve') ? userId : '';
  const approvers = useListApprovers(orgId);
  const form = useZodForm(schema, {
    delegatorId: defaultDelegatorId,
    delegateId: '',
    startDate: today,
    endDate: toIsoDate(addWeeks(toDate(today), 1)),
  });
  const { control } = form;
  const delegatorId = useWatch({ control, name: 'delegatorId' });
  const options = approvers.data?.members.map(toApproverOption) ?? [];

  async function saveDelegation(values: z.output<typeof schema>) {
    showToast(`${describeDelegation(await createDelegation(orgId, values), userId)} on those days.`);
  }

  return (
    <FormSheet
      title="Delegate approvals"
      form={form}
      submitActions={[{ label: 'Delegate', onSubmit: saveDelegation }]}
      onClose={onClose}
    >
      <QueryBoundary query={approvers} skeleton={<ListSkeleton rowCount={2} />} isCompact>
        {() => (
          <>
            {canDelegateForOthers && (
              <FormSelectField control={control} name="delegatorId" label="Who is away" options={options} />
            )}
            <FormSelectField
              control={control}
              name="delegateId"
              label="Who approves meanwhile"
              placeholder="Choose an approver"
              hint={options.length < 2 ? 'Nobody else can approve yet. An Admin can invite an approver.' : undefined}
              options={options.filter(option => option.value !== delegatorId)}
            />
          </>
        )}
      </QueryBoundary>
      <FormRow>
        <FormDateField control={control} name="startDate" label="First day" />
        <FormDateField control={control} name="endDate" label="Last day" />
      </FormRow>
      <Text variant="secondary">
        The stand-in decides within the lower of the two limits, and never on their own requests. Each decision records
        both names.
      </Text>
    </FormSheet>
  );
}
