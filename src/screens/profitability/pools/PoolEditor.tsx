import { AllocationDriver, type Entity, type OverheadPool } from '../../../api/generated/api.schemas';
import {
  useCreateOverheadPool,
  useDeleteOverheadPool,
  useUpdateOverheadPool,
} from '../../../api/generated/overhead-pools';
import {
  ConfirmDialog,
  FormMultiSelectField,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  QueryBoundary,
  showToast,
  Skeleton,
  useZodForm,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { DRIVERS } from '../vocabulary';
import { poolSchema, toPoolDefinition, toPoolInput, type PoolValues } from './poolForm';
import { ShareFields } from './ShareFields';
import { useAccountOptions } from './useAccountOptions';

const DRIVER_OPTIONS = Object.values(AllocationDriver).map(value => ({ value, ...DRIVERS[value] }));

interface PoolEditorProps {
  entity: Entity;
  /** Absent for a new pool. */
  pool?: OverheadPool;
  onDone: () => void;
}

export function PoolEditor({ entity, pool, onDone }: PoolEditorProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(poolSchema, toPoolInput(pool));
  const { control } = form;
  const accounts = useAccountOptions(entity.id, pool?.id);
  const [createPool, updatePool, deletePool] = [
    useCreateOverheadPool(),
    useUpdateOverheadPool(),
    useDeleteOverheadPool(),
  ];
  const deleteDialog = useDisclosure();

  async function savePool(values: PoolValues) {
    const definition = toPoolDefinition(values);
    await (pool
      ? updatePool.mutateAsync({ orgId, id: pool.id, data: { ...definition, version: pool.version } })
      : createPool.mutateAsync({ orgId, data: { ...definition, entityId: entity.id } }));
    showToast('Pool saved');
    onDone();
  }

  async function removePool(id: string) {
    await deletePool.mutateAsync({ orgId, id });
    form.reset();
    showToast('Pool deleted');
    onDone();
  }

  return (
    <FormScreen
      title={pool ? 'Edit overhead pool' : 'New overhead pool'}
      subtitle={entity.name}
      history={pool !== undefined && { type: 'overhead_pool', id: pool.id }}
      menuActions={[
        pool && { label: 'Delete pool', icon: 'trash-can-outline', variant: 'danger', onPress: deleteDialog.open },
      ]}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: savePool }]}
    >
      <FormSection
        title="Overhead"
        icon="layers-outline"
        description="Only lines that are still unassigned are spread."
      >
        <FormTextField control={control} name="name" label="Name" placeholder="Premises" />
        <QueryBoundary isCompact query={accounts.query} skeleton={<Skeleton height={66} />}>
          {items => (
            <FormMultiSelectField
              control={control}
              name="accountIds"
              label="Accounts"
              options={items.map(accounts.toOption)}
            />
          )}
        </QueryBoundary>
      </FormSection>
      <FormSection
        title="Allocation"
        icon="call-split"
        description={`The cost stays within ${entity.name}, and nothing is posted.`}
      >
        <FormSelectField control={control} name="driver" label="Spread by" options={DRIVER_OPTIONS} />
      </FormSection>
      <ShareFields form={form} entityId={entity.id} />
      {pool && (
        <ConfirmDialog
          title={`Delete ${pool.name}?`}
          message="Its accounts go back to Unassigned in every report. The books do not change."
          confirmLabel="Delete pool"
          variant="danger"
          onConfirm={() => removePool(pool.id)}
          {...deleteDialog.props}
        />
      )}
    </FormScreen>
  );
}
