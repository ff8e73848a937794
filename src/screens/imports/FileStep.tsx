import { View } from 'react-native';
import type { ImportField, ImportKindDescription } from '../../api/generated/api.schemas';
import { Badge, DataTable, Section, SelectField, showErrorToast, tw, type Column } from '../../components';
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
  onPickFile: () => void;
}

export function FileStep({ kind, entityId, onChangeEntity, onPickFile }: FileStepProps) {
  const { orgId, entities } = useOrganization();
  const download = useFileDownload();
  const downloadTemplate = () =>
    download.mutate({ url: `/orgs/${orgId}/imports/${kind.kind}/template` }, { onError: showErrorToast });
  return (
    <StepLayout
      title="Choose a CSV or Excel file"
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
          disabledReason: kind.isOrganizationWide || entityId ? undefined : 'Choose the entity first',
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
      <Section title="Columns, in any order" icon="table">
        <DataTable items={kind.fields} columns={FIELD_COLUMNS} getKey={field => field.key} />
      </Section>
    </StepLayout>
  );
}
