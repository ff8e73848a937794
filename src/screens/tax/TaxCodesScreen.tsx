import { useState } from 'react';
import type { Entity, TaxCode } from '../../api/generated/api.schemas';
import { useListTaxCodes } from '../../api/generated/tax';
import { Badge, ListScreen, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { countDecimals, formatNumber } from '../../utils/money';
import { EditTaxCodeSheet, NewTaxCodeSheet } from './TaxCodeSheets';

function useTaxCodeColumns(): ColumnList<TaxCode> {
  return [
    { key: 'name', title: 'Name', slot: 'title', render: ({ name }) => name },
    useEntityColumn(),
    {
      key: 'prices',
      title: 'Tax is',
      render: ({ isInclusive }) => (isInclusive ? 'Included in prices' : 'Added to prices'),
    },
    {
      key: 'bills',
      title: 'On bills',
      render: ({ isRecoverable }) => (isRecoverable ? 'Claimed back' : 'Not claimed back'),
    },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 100,
      render: ({ active }) => <Badge label={active ? 'Active' : 'Archived'} tone={active ? 'success' : 'neutral'} />,
    },
    {
      key: 'percent',
      title: 'Rate',
      slot: 'amount',
      render: ({ percent }) => `${formatNumber(percent, { decimals: countDecimals(percent) })}%`,
    },
  ];
}

export default function TaxCodesScreen() {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const canManage = useHasPermission('tax_codes.manage');
  const [newCodeEntity, setNewCodeEntity] = useState<Entity>();
  const [editedCode, setEditedCode] = useState<TaxCode>();
  const newAction = canManage && {
    label: 'New tax code',
    needsConnection: true,
    onPress: () => chooseEntity(setNewCodeEntity),
  };
  return (
    <ListScreen
      title="Tax codes"
      actions={[newAction && { ...newAction, icon: 'plus', isPrimary: true }]}
      query={useListTaxCodes(orgId, { entity: entityParam })}
      columns={useTaxCodeColumns()}
      getKey={code => code.id}
      onPressItem={canManage ? setEditedCode : undefined}
      empty={{
        icon: 'percent-outline',
        title: 'No tax codes yet',
        message: 'A tax code holds a VAT or sales tax rate for the lines of invoices and bills.',
        action: newAction,
      }}
    >
      {newCodeEntity && <NewTaxCodeSheet entity={newCodeEntity} onClose={() => setNewCodeEntity(undefined)} />}
      {editedCode && <EditTaxCodeSheet code={editedCode} onClose={() => setEditedCode(undefined)} />}
    </ListScreen>
  );
}
