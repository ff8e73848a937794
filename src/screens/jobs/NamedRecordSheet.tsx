import { z } from 'zod';
import type { NamedRecord } from '../../api/generated/api.schemas';
import { createClass, updateClass } from '../../api/generated/dimensions';
import { createWarehouse, updateWarehouse } from '../../api/generated/inventory';
import { createProject, updateProject } from '../../api/generated/jobs';
import { codeSchema, FormSheet, FormSwitch, FormTextField, nameSchema, showToast, useZodForm } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { CODE_HINT } from './editor/jobForm';

const KINDS = {
  project: { createRecord: createProject, updateRecord: updateProject },
  class: { createRecord: createClass, updateRecord: updateClass },
  warehouse: { createRecord: createWarehouse, updateRecord: updateWarehouse },
};

const schema = z.object({ name: nameSchema, code: codeSchema, active: z.boolean() });

/** The record to edit, or the entity of a new one. */
export type NamedRecordTarget = NamedRecord | { entityId: string };

interface NamedRecordSheetProps {
  kind: keyof typeof KINDS;
  target: NamedRecordTarget;
  onClose: () => void;
}

/** Adds or edits a project, a class or a warehouse. */
export function NamedRecordSheet({ kind, target, onClose }: NamedRecordSheetProps) {
  const { orgId, name: entityName } = useEntityScope(target.entityId);
  const record = 'id' in target ? target : undefined;
  const form = useZodForm(schema, {
    name: record?.name ?? '',
    code: record?.code ?? '',
    active: record?.active ?? true,
  });
  const { createRecord, updateRecord } = KINDS[kind];

  async function saveRecord({ name, code, active }: z.output<typeof schema>) {
    const fields = { name, code: code || null };
    await (record
      ? updateRecord(orgId, record.id, { ...fields, active, version: record.version })
      : createRecord(orgId, { ...fields, entityId: target.entityId }));
    showToast(`${name} was saved.`);
  }

  return (
    <FormSheet
      title={`${record ? 'Edit' : 'New'} ${kind}`}
      subtitle={entityName}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveRecord }]}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        isOptional
        hint={kind === 'warehouse' ? undefined : CODE_HINT}
        autoCapitalize="characters"
      />
      {record && (
        <FormSwitch
          control={form.control}
          name="active"
          label="Active"
          description={`An archived ${kind} stays in reports, and can no longer be chosen.`}
        />
      )}
    </FormSheet>
  );
}
