import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { mapFieldErrors } from '../../../api/ApiError';
import type { RecordReference } from '../../../api/generated/api.schemas';
import {
  createDateSchema,
  createOptionalOptionSchema,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  noteSchema,
  TotalBar,
  useZodForm,
} from '../../../components';
import { toOptionalRecordOption } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { isDecimal, isZero } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { optionalNumberSchema } from '../fieldSchemas';
import { QuantityRow } from '../QuantityRow';
import { WarehouseField } from '../WarehouseControls';

const goodsSchema = z.object({
  date: createDateSchema(),
  warehouse: createOptionalOptionSchema(),
  note: noteSchema,
  lines: z.array(z.object({ id: z.string(), qty: optionalNumberSchema })),
});

export interface Goods {
  date: string;
  warehouseId: string | undefined;
  note: string | undefined;
  /** Only those with a quantity. */
  lines: { id: string; qty: string }[];
}

interface GoodsFormProps {
  title: string;
  subtitle: string;
  entityId: string;
  /** Absent when no line is stocked. */
  warehouse: RecordReference | null | undefined;
  lines: { id: string; title: string; caption: string; qty: string }[];
  wording: { quantity: string; description: string; note: string; total: string; submit: string };
  onSubmit: (goods: Goods) => Promise<unknown>;
}

function hasQuantity({ qty }: { qty: string }): boolean {
  return isDecimal(qty) && !isZero(qty);
}

function GoodsTotal({ label }: { label: string }) {
  const lines = useWatch<z.input<typeof goodsSchema>, 'lines'>({ name: 'lines' });
  return (
    <TotalBar label={label} value={`${lines.filter(hasQuantity).length} of ${formatCount(lines.length, 'line')}`} />
  );
}

/** The quantities of a receipt or of a return. */
export function GoodsForm({ title, subtitle, entityId, warehouse, wording, onSubmit, ...props }: GoodsFormProps) {
  const { today } = useEntityScope(entityId);
  const [lines] = useState(props.lines);
  const form = useZodForm(goodsSchema, {
    date: today,
    warehouse: toOptionalRecordOption(warehouse),
    note: '',
    lines: lines.map(({ id, qty }) => ({ id, qty })),
  });

  function submitGoods(values: z.output<typeof goodsSchema>) {
    const filledLines = values.lines.filter(hasQuantity);
    const toFormPath = (path: string) =>
      path.replace(/^lines\.(\d+)/, (_, index: string) => `lines.${values.lines.indexOf(filledLines[Number(index)])}`);
    const goods = {
      date: values.date,
      warehouseId: values.warehouse?.value,
      note: values.note || undefined,
      lines: filledLines,
    };
    return onSubmit(goods).catch(error => Promise.reject(mapFieldErrors(error, toFormPath)));
  }

  return (
    <FormScreen
      {...{ title, subtitle, form }}
      footer={<GoodsTotal label={wording.total} />}
      submitActions={[{ label: wording.submit, onSubmit: submitGoods }]}
    >
      <FormSection>
        {warehouse && <WarehouseField entityId={entityId} />}
        <FormRow>
          <FormDateField control={form.control} name="date" label="Date" />
          <FormTextField control={form.control} name="note" label={wording.note} isOptional />
        </FormRow>
      </FormSection>
      <FormSection title={wording.quantity} icon="package-variant-closed" description={wording.description}>
        {lines.map((line, index) => (
          <QuantityRow
            key={line.id}
            title={line.title}
            caption={line.caption}
            name={`lines.${index}.qty`}
            label={wording.quantity}
          />
        ))}
      </FormSection>
    </FormScreen>
  );
}
