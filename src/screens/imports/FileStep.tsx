import { View } from 'react-native';
import type { ImportField, ImportKindDescription } from '../../api/generated/api.schemas';
import { Badge, DataTable, Section, SelectField, showErrorToast, tw, type Column, type Option } from '../../components';
import { RecordPicker } from '../../components/records';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useOrganization } from '../../hooks/useOrganization';
import { StepLayout } from './StepLayout';

const FIELD_COLUMNS: Column<ImportField>[] = [
  { key: 'label', title: 'Column', slot: 'title', width: 160, render: field => field.label },
  { key: 'description', title: 'What it holds', flex: 3, render: field => field.description },
  {
    key: 'isRequired',
    title: 'Needed',
    slot: 'badge',
    width: 96,
    render: ({ isRequired }) => (
      <Badge label={isRequired ? 'Required' : 'Optional'} tone={isRequired ? 'info' : 'neutral'} />
    ),
  },
];

interface FileStepProps {
  kind: ImportKindDescription;
  entityId: string | undefined;
  onChangeEntity: (entityId: string) => void;
  /** Only for a bank statement. */
  bankAccount: Option | null;
  onChangeBankAccount: (bankAccountId: string | undefined) => void;
  onPickFile: () => void;
}

function findMissingChoice({ kind, entityId, bankAccount }: FileStepProps): string | undefined {
  if (!kind.isOrganizationWide && !entityId) {
    return 'Choose the entity first';
  }
  return kind.kind === 'bank-statement' && !bankAccount ? 'Choose the bank account first' : undefined;
}

export function FileStep(props: FileStepProps) {
  const { kind, entityId, onChangeEntity, bankAccount, onChangeBankAccount, onPickFile } = props;
  const isStatement = kind.kind === 'bank-statement';
  const { orgId, entities } = useOrganization();
  const download = useFileDownload();
  const downloadTemplate = () =>
    download.mutate({ url: `/orgs/${orgId}/imports/${kind.kind}/template` }, { onError: showErrorToast });
  return (
    <StepLayout
      title={isStatement ? 'Choose the file from your bank' : 'Choose a CSV or Excel file'}
      description={`${kind.description} You'll see a preview before anything is saved. Up to 50 MB and 500,000 rows.`}
      actions={[
        {
          label: 'Get template',
          icon: 'download-outline',
          variant: 'secondary',
          needsConnection: true,
          isBusy: download.isPending,
          onPress: downloadTemplate,
        },
        {
          label: 'Choose file',
          icon: 'file-upload-outline',
          needsConnection: true,
          disabledReason: findMissingChoice(props),
          onPress: onPickFile,
        },
      ]}
    >
      {!kind.isOrganizationWide && entities.length > 1 && (
        <View style={tw`max-w-96`}>
          <SelectField
            label="Import into"
            placeholder="Choose an entity"
            options={entities.map(({ id, name, baseCurrency }) => ({
              value: id,
              label: name,
              description: baseCurrency,
            }))}
            value={entityId}
            onChange={onChangeEntity}
          />
        </View>
      )}
      {isStatement && entityId && (
        <View style={tw`max-w-96`}>
          <RecordPicker
            kind="bankAccount"
            entityId={entityId}
            value={bankAccount}
            onChange={option => onChangeBankAccount(option?.value)}
          />
        </View>
      )}
      <Section title="Columns, in any order" icon="table">
        <DataTable items={kind.fields} columns={FIELD_COLUMNS} getKey={field => field.key} />
      </Section>
    </StepLayout>
  );
}
