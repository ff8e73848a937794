import { z } from 'zod';
import type { Dimension, ProfitLine } from '../../../api/generated/api.schemas';
import { useCreateReclassification } from '../../../api/generated/profitability';
import { Banner, createOptionSchema, FormSheet, showSuccess, Text, useZodForm } from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { formatCount } from '../../../utils/text';

const schema = z.object({ value: createOptionSchema('Choose where these lines belong.') });

interface AssignSheetProps {
  /** At least one, all of the same entity. */
  lines: readonly ProfitLine[];
  dimension: Dimension;
  onAssigned: () => void;
  onClose: () => void;
}

export function formatLineTotal(lines: readonly ProfitLine[]): string {
  return formatMoney(sumAmounts(lines.map(line => line.amount)), lines[0].currency);
}

export function AssignSheet({ lines, dimension, onAssigned, onClose }: AssignSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(schema, { value: null });
  const reclassify = useCreateReclassification();
  const { entityId } = lines[0];
  const closedCount = lines.filter(line => line.isMonthClosed).length;
  const lineCount = formatCount(lines.length, 'line');

  async function assignLines({ value }: z.output<typeof schema>) {
    const lineIds = lines.map(line => line.id);
    await reclassify.mutateAsync({ orgId, data: { entityId, lineIds, dimension, valueId: value.value } });
    showSuccess(`${lineCount} assigned to ${value.label}`);
    onAssigned();
  }

  return (
    <FormSheet
      title={`Assign ${lineCount}`}
      subtitle={`Total ${formatLineTotal(lines)}`}
      form={form}
      submitActions={[{ label: 'Post and assign', onSubmit: assignLines }]}
      onClose={onClose}
    >
      <FormRecordPicker control={form.control} name="value" kind={dimension} entityId={entityId} />
      <Text color="textSecondary">
        Posted entries never change, so this posts a reclassifying entry on the date of each line. Account balances and
        net income stay the same. To undo it, void that entry.
      </Text>
      {closedCount > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`${formatCount(
            closedCount,
            'line is',
            'lines are',
          )} in a closed month, whose figures stay as they are. The move is posted on the first open day.`}
        />
      )}
    </FormSheet>
  );
}
