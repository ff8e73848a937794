import { useEffect, type ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';
import { ContextSelect } from '../../components';
import { FormRecordPicker } from '../../components/records';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useWarehouseOptions } from './useWarehouseOptions';

interface ContextWarehouseProps {
  warehouseId: string | undefined;
  onChange: (warehouseId: string | undefined) => void;
}

/** A ContextStrip item that narrows a list or a report to one warehouse. */
export function ContextWarehouse({ warehouseId, onChange }: ContextWarehouseProps) {
  const options = useWarehouseOptions(useEntityScope().entityParam) ?? [];
  return (
    <ContextSelect
      icon="warehouse"
      title="Warehouse"
      options={[{ value: '', label: 'All warehouses' }, ...options]}
      value={warehouseId ?? ''}
      onChange={value => onChange(value || undefined)}
    />
  );
}

type WarehouseFieldProps = Pick<ComponentProps<typeof FormRecordPicker>, 'entityId' | 'label' | 'isOptional'>;

/** The form's `warehouse`. An entity's only warehouse is chosen from the start. */
export function WarehouseField(props: WarehouseFieldProps) {
  const { control, getValues, setValue } = useFormContext();
  const options = useWarehouseOptions(props.entityId);
  useEffect(() => {
    if (options?.length === 1 && !props.isOptional && !getValues('warehouse')) {
      setValue('warehouse', options[0]);
    }
  }, [options, props.isOptional, getValues, setValue]);
  return <FormRecordPicker {...props} control={control} name="warehouse" kind="warehouse" />;
}
