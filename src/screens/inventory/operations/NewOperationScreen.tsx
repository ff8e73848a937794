import { useMemo } from 'react';
import type { Entity, Product, RecordReference } from '../../../api/generated/api.schemas';
import { createStockOperation } from '../../../api/generated/inventory';
import { useGetJob } from '../../../api/generated/jobs';
import {
  Banner,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  showSuccess,
  useZodForm,
} from '../../../components';
import { FormRecordPicker, SourceGate, toOptionalRecordOption } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { parseEnumValue } from '../../../utils/routeParams';
import { ProductGate } from '../products/ProductGate';
import { WarehouseField } from '../WarehouseControls';
import {
  createOperationSchema,
  EDITOR_KINDS,
  toNewOperation,
  type EditorKind,
  type ValidOperationValues,
} from './operationForm';
import { OperationLinesEditor } from './OperationLinesEditor';

const WORDING: Record<EditorKind, { title: string; submitLabel: string; effect: string }> = {
  transfer: {
    title: 'Transfer stock',
    submitLabel: 'Post transfer',
    effect: 'The oldest units move, and keep their cost.',
  },
  job_issue: {
    title: 'Issue stock to a job',
    submitLabel: 'Issue stock',
    effect: "The oldest units leave, and their cost becomes the job's materials.",
  },
  opening: {
    title: 'Opening stock',
    submitLabel: 'Post opening stock',
    effect: 'For stock that you held before these books. It posts against Opening balance equity.',
  },
};

interface OperationEditorProps {
  kind: EditorKind;
  entity: Entity;
  product?: Product;
  job?: RecordReference;
}

function OperationEditor({ kind, entity, product, job }: OperationEditorProps) {
  const navigation = useAppNavigation();
  const { orgId, today } = useEntityScope(entity.id);
  const { title, submitLabel, effect } = WORDING[kind];
  const schema = useMemo(() => createOperationSchema(kind), [kind]);
  const form = useZodForm(schema, {
    date: today,
    warehouse: null,
    destinationWarehouse: null,
    job: toOptionalRecordOption(job),
    note: '',
    lines: [{ product: toOptionalRecordOption(product), qty: '', unitCost: product?.purchaseCost ?? '' }],
  });
  const pickerProps = { control: form.control, entityId: entity.id };

  async function postOperation(values: ValidOperationValues) {
    const { id, number } = await createStockOperation(orgId, toNewOperation(values, kind, entity.id));
    showSuccess(`${number} posted`);
    navigation.replace('StockOperation', { id });
  }

  return (
    <FormScreen
      title={title}
      subtitle={entity.name}
      form={form}
      header={<Banner message={effect} />}
      submitActions={[{ label: submitLabel, onSubmit: postOperation }]}
    >
      <FormSection>
        <FormRow stacksOnPhone>
          <WarehouseField entityId={entity.id} label={kind === 'opening' ? 'Warehouse' : 'From warehouse'} />
          {kind === 'transfer' && (
            <FormRecordPicker {...pickerProps} kind="warehouse" name="destinationWarehouse" label="To warehouse" />
          )}
          {kind === 'job_issue' && <FormRecordPicker {...pickerProps} kind="job" name="job" />}
        </FormRow>
        <FormRow>
          <FormDateField control={form.control} name="date" label="Date" />
          <FormTextField control={form.control} name="note" label="Note" isOptional />
        </FormRow>
      </FormSection>
      <OperationLinesEditor entity={entity} hasCosts={kind === 'opening'} />
    </FormScreen>
  );
}

export default function NewOperationScreen({ route }: RouteProps<'NewStockOperation'>) {
  const { entityId, productId, jobId } = route.params;
  const kind = parseEnumValue(EDITOR_KINDS, route.params.kind) ?? 'transfer';
  const { title } = WORDING[kind];
  const jobQuery = useGetJob(useOrganization().orgId, jobId ?? '', { query: { enabled: jobId !== undefined } });
  return jobId ? (
    <SourceGate title={title} query={jobQuery}>
      {(job, entity) => <OperationEditor {...{ kind, entity, job }} />}
    </SourceGate>
  ) : (
    <ProductGate {...{ title, entityId, productId }}>
      {(entity, product) => <OperationEditor {...{ kind, entity, product }} />}
    </ProductGate>
  );
}
