import { useQuery } from '@tanstack/react-query';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../../api/ApiError';
import type { FixedAsset } from '../../../api/generated/api.schemas';
import { disposeFixedAsset, previewFixedAssetDisposal } from '../../../api/generated/fixed-assets';
import { NOT_PERSISTED } from '../../../api/queryClient';
import {
  Banner,
  Card,
  createAmountSchema,
  createDateSchema,
  createOptionalOptionSchema,
  FactList,
  FormAmountField,
  FormDateField,
  FormRow,
  FormSheet,
  ListSkeleton,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { isIsoDate } from '../../../utils/dates';
import { formatMoney, isDecimal, isZero } from '../../../utils/money';
import { describeGain } from '../assetDisplay';

const disposalSchema = z
  .object({
    date: createDateSchema(),
    proceeds: createAmountSchema({ isOptional: true, sign: 'nonNegative' }),
    proceedsAccount: createOptionalOptionSchema(),
  })
  .refine(({ proceeds, proceedsAccount }) => proceedsAccount || !isDecimal(proceeds) || isZero(proceeds), {
    path: ['proceedsAccount'],
    message: 'Choose the account that received the money.',
  });

type DisposalValues = z.output<typeof disposalSchema>;

function DisposalPreview({ asset, control }: { asset: FixedAsset; control: Control<DisposalValues> }) {
  const { orgId } = useOrganization();
  const { submitCount } = useFormState({ control });
  const date = useDebouncedValue(useWatch({ control, name: 'date' }));
  const proceeds = useDebouncedValue(useWatch({ control, name: 'proceeds' })) || '0';
  const isComplete = isIsoDate(date) && isDecimal(proceeds);
  const { data: preview, error } = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, 'disposalPreview', asset.id, date, proceeds],
    queryFn: ({ signal }) => previewFixedAssetDisposal(orgId, asset.id, { date, proceeds }, undefined, signal),
    enabled: isComplete,
    placeholderData: previous => previous,
    // A refetch after the disposal would be refused.
    staleTime: 'static',
    gcTime: 0,
  });
  if (error || !isComplete) {
    return error && submitCount === 0 ? <Banner isInset tone="warning" message={getErrorMessage(error)} /> : null;
  }
  if (!preview) {
    return <ListSkeleton rowCount={2} />;
  }
  const format = (amount: string) => formatMoney(amount, asset.currency);
  const gain = describeGain(preview.gain, asset.currency);
  return (
    <Card>
      <FactList
        facts={[
          { label: 'Cost', value: format(asset.cost) },
          { label: 'Depreciation posted', value: format(asset.accumulated) },
          !isZero(preview.catchUp) && { label: 'Depreciation to catch up', value: format(preview.catchUp) },
          { label: 'Book value', value: format(preview.bookValue) },
          { label: gain.label, value: <Text weight="bold">{gain.value}</Text> },
        ]}
      />
    </Card>
  );
}

export function DisposeSheet({ asset, onClose }: { asset: FixedAsset; onClose: () => void }) {
  const { orgId, today } = useEntityScope(asset.entityId);
  const form = useZodForm(disposalSchema, { date: today, proceeds: '', proceedsAccount: null });
  const { control } = form;

  async function submitDisposal({ date, proceeds, proceedsAccount }: DisposalValues) {
    await disposeFixedAsset(orgId, asset.id, {
      date,
      proceeds: proceeds || '0',
      proceedsAccountId: proceedsAccount?.value,
    });
    showToast(`${asset.number} was disposed of.`);
  }

  return (
    <FormSheet
      title={`Dispose of ${asset.number}`}
      subtitle={asset.name}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Post disposal', onSubmit: submitDisposal }]}
    >
      <FormRow>
        <FormDateField control={control} name="date" label="Date" />
        <FormAmountField control={control} name="proceeds" label="Sold for" currency={asset.currency} isOptional />
      </FormRow>
      <FormRecordPicker
        control={control}
        name="proceedsAccount"
        kind="account"
        label="Received into"
        hint="Leave both empty for an asset that is scrapped."
        entityId={asset.entityId}
        filter={{ excludeControl: true }}
        isOptional
      />
      <DisposalPreview asset={asset} control={control} />
    </FormSheet>
  );
}
