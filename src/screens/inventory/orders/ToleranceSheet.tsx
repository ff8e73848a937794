import { z } from 'zod';
import type { Entity, MatchTolerance } from '../../../api/generated/api.schemas';
import { updateMatchTolerance, useGetMatchTolerance } from '../../../api/generated/orders';
import {
  createAmountSchema,
  FormAmountField,
  FormSheet,
  HistoryButton,
  QueryBoundary,
  Sheet,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useFreshRecord } from '../../../hooks/useFreshRecord';
import { useOrganization } from '../../../hooks/useOrganization';

const TITLE = 'Match tolerance';
const PERCENT_DECIMAL_COUNT = 2;

const percentSchema = createAmountSchema({ sign: 'nonNegative', maxDecimals: PERCENT_DECIMAL_COUNT });
const toleranceSchema = z.object({ pricePercent: percentSchema, quantityPercent: percentSchema });

interface ToleranceSheetProps {
  entity: Entity;
  onClose: () => void;
}

function ToleranceForm({ entity, tolerance, onClose }: ToleranceSheetProps & { tolerance: MatchTolerance }) {
  const { orgId } = useOrganization();
  const { version, ...percentages } = tolerance;
  const form = useZodForm(toleranceSchema, percentages);
  const fieldProps = { control: form.control, maxDecimals: PERCENT_DECIMAL_COUNT };

  async function saveTolerance(values: z.output<typeof toleranceSchema>) {
    await updateMatchTolerance(orgId, entity.id, { ...values, version });
    showToast('The tolerance was saved.');
  }

  return (
    <FormSheet
      title={TITLE}
      subtitle={entity.name}
      headerControl={<HistoryButton record={{ type: 'match_tolerance', id: entity.id }} />}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save', onSubmit: saveTolerance }]}
    >
      <Text color="textSecondary">
        A bill that differs by more is flagged. It then needs an approval, or an accountant to post it.
      </Text>
      <FormAmountField {...fieldProps} name="pricePercent" label="Price, %" hint="Above or below the order's price." />
      <FormAmountField
        {...fieldProps}
        name="quantityPercent"
        label="Quantity, %"
        hint="More received than ordered, or more billed than received."
      />
    </FormSheet>
  );
}

export function ToleranceSheet(props: ToleranceSheetProps) {
  const query = useGetMatchTolerance(useOrganization().orgId, props.entity.id);
  const tolerance = useFreshRecord(query);
  return tolerance ? (
    <ToleranceForm {...props} tolerance={tolerance} />
  ) : (
    <Sheet title={TITLE} isOpen onClose={props.onClose}>
      <QueryBoundary query={{ ...query, data: undefined }} isCompact>
        {() => null}
      </QueryBoundary>
    </Sheet>
  );
}
