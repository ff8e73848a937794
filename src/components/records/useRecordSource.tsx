import { useState } from 'react';
import type { Permission, RecordReference, SearchPickerOptionsParams } from '../../api/generated/api.schemas';
import { createClass } from '../../api/generated/dimensions';
import { createProduct, createWarehouse } from '../../api/generated/inventory';
import { createJob, createProject } from '../../api/generated/jobs';
import { createParty } from '../../api/generated/parties';
import { getSearchPickerOptionsQueryKey, searchPickerOptions } from '../../api/generated/pickers';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { CONSOLIDATED } from '../../store/sessionStore';
import type { PickerSource } from '../sheets/PickerSheet';
import { CreateAccountSheet, CreateBankAccountSheet } from './CreateRecordSheets';
import { toAccountOption, toRecordOption, type RecordOption } from './recordOptions';

const OPTION_LIMIT = 100;

export type RecordKind =
  | 'account'
  | 'customer'
  | 'vendor'
  | 'job'
  | 'project'
  | 'product'
  | 'stockedProduct'
  | 'warehouse'
  | 'class'
  | 'bankAccount';

interface RecordKindDefinition {
  label: string;
  path: Parameters<typeof searchPickerOptions>[1];
  createPermission: Permission;
  /** Absent for a kind that needs more than a name, and is created in a sheet. */
  createRecord?: (orgId: string, body: { entityId: string; name: string }) => Promise<RecordReference>;
}

export const RECORD_KINDS: Record<RecordKind, RecordKindDefinition> = {
  account: { label: 'Account', path: 'accounts', createPermission: 'accounts.create' },
  bankAccount: { label: 'Bank account', path: 'bank-accounts', createPermission: 'banking.manage' },
  customer: {
    label: 'Customer',
    path: 'customers',
    createPermission: 'parties.create',
    createRecord: (orgId, body) => createParty(orgId, { ...body, kind: 'customer' }),
  },
  vendor: {
    label: 'Vendor',
    path: 'vendors',
    createPermission: 'parties.create',
    createRecord: (orgId, body) => createParty(orgId, { ...body, kind: 'vendor' }),
  },
  job: { label: 'Job', path: 'jobs', createPermission: 'jobs.create', createRecord: createJob },
  project: { label: 'Project', path: 'projects', createPermission: 'jobs.create', createRecord: createProject },
  product: { label: 'Product', path: 'products', createPermission: 'products.create', createRecord: createProduct },
  stockedProduct: {
    label: 'Product',
    path: 'stocked-products',
    createPermission: 'products.create',
    createRecord: (orgId, body) => createProduct(orgId, { ...body, kind: 'stocked' }),
  },
  warehouse: {
    label: 'Warehouse',
    path: 'warehouses',
    createPermission: 'inventory.manage',
    createRecord: createWarehouse,
  },
  class: { label: 'Class', path: 'classes', createPermission: 'jobs.create', createRecord: createClass },
};

export interface RecordSourceOptions {
  kind: RecordKind;
  /** An entity ID, or `consolidated` to search all of the member's entities. */
  entityId: string;
  filter?: Omit<SearchPickerOptionsParams, 'entity' | 'search' | 'cursor' | 'limit'>;
  /** Defaults to true. Set to false in a filter. "Create …" also needs the permission and a single entity. */
  allowsCreate?: boolean;
}

interface PendingCreation {
  name: string;
  resolve: (option: RecordOption | undefined) => void;
}

/** The PickerSource of one kind of record. */
export function useRecordSource(options: RecordSourceOptions): PickerSource<RecordOption> {
  const { kind, entityId, filter, allowsCreate = true } = options;
  const { path, createPermission, createRecord } = RECORD_KINDS[kind];
  const { orgId } = useOrganization();
  const canCreate = useHasPermission(createPermission) && allowsCreate && entityId !== CONSOLIDATED;
  const [creation, setCreation] = useState<PendingCreation>();
  const params = { ...filter, entity: entityId, limit: OPTION_LIMIT };

  async function createOption(name: string) {
    if (createRecord) {
      return toRecordOption(await createRecord(orgId, { entityId, name }));
    }
    return new Promise<RecordOption | undefined>(resolve => setCreation({ name, resolve }));
  }

  function finishCreation(option?: RecordOption) {
    creation?.resolve(option);
    setCreation(undefined);
  }

  const CreateSheet = kind === 'account' ? CreateAccountSheet : CreateBankAccountSheet;
  return {
    queryKey: getSearchPickerOptionsQueryKey(orgId, path, params),
    searchOptions: async (search, signal) => {
      const { items } = await searchPickerOptions(orgId, path, { ...params, search }, undefined, signal);
      return items.map(kind === 'account' ? toAccountOption : toRecordOption);
    },
    createOption: canCreate ? createOption : undefined,
    createSheet: creation && (
      <CreateSheet
        entityId={entityId}
        name={creation.name}
        accountType={filter?.accountType}
        onCreate={finishCreation}
        onClose={() => finishCreation()}
      />
    ),
  };
}
