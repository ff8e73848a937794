import { z } from 'zod';
import type { Entity } from '../../api/generated/api.schemas';
import { copyChartOfAccounts, updateEntity } from '../../api/generated/organizations';
import {
  ActionRow,
  ConfirmDialog,
  FormSection,
  FormSelectField,
  FormSheet,
  showToast,
  Text,
  useZodForm,
} from '../../components';
import { toEntityOption } from '../../hooks/useActiveEntities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const copySchema = z.object({ chartEntityId: z.string() });

interface CopyChartSheetProps {
  entity: Entity;
  sources: readonly Entity[];
  onClose: () => void;
}

function CopyChartSheet({ entity, sources, onClose }: CopyChartSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(copySchema, { chartEntityId: sources[0].id });

  async function copyChart(values: z.output<typeof copySchema>) {
    const { addedCount } = await copyChartOfAccounts(orgId, entity.id, values);
    showToast(`${formatCount(addedCount, 'account was', 'accounts were')} added.`);
  }

  return (
    <FormSheet
      title="Copy a chart of accounts"
      subtitle={entity.name}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Add accounts', onSubmit: copyChart }]}
    >
      <FormSelectField
        control={form.control}
        name="chartEntityId"
        label="Copy from"
        options={sources.map(toEntityOption)}
      />
      <Text variant="secondary">
        Only accounts with a new code are added, without balances. Existing ones stay as they are.
      </Text>
    </FormSheet>
  );
}

export function ChartSection({ entity }: { entity: Entity }) {
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const sources = useOrganization().entities.filter(({ id }) => id !== entity.id);
  const canCopy = useHasPermission('accounts.create') && sources.length > 0;
  const canOpenMapping = useCanOpenRoute()('AccountMapping');
  if (!canCopy && !canOpenMapping) {
    return null;
  }
  return (
    <FormSection
      title="Accounts"
      icon="file-tree-outline"
      description="Accounts that share a code with other entities consolidate as one line."
    >
      <ActionRow
        actions={[
          canOpenMapping && {
            label: 'Account mapping',
            variant: 'secondary',
            onPress: () => navigation.push('AccountMapping', { entityId: entity.id }),
          },
          canCopy && { label: 'Copy a chart', variant: 'secondary', needsConnection: true, onPress: sheet.open },
        ]}
      />
      {sheet.isOpen && <CopyChartSheet entity={entity} sources={sources} onClose={sheet.close} />}
    </FormSection>
  );
}

interface ArchiveSectionProps {
  entity: Entity;
  version: number;
  onChanged: (entity: Entity) => void;
}

export function ArchiveSection({ entity: { id, name, archivedOn }, version, onChanged }: ArchiveSectionProps) {
  const { orgId } = useOrganization();
  const dialog = useDisclosure();
  const verb = archivedOn ? 'Restore' : 'Archive';

  async function toggleArchived() {
    onChanged(await updateEntity(orgId, id, { version, isArchived: !archivedOn }));
    showToast(`${name} was ${archivedOn ? 'restored' : 'archived'}.`);
  }

  return (
    <FormSection
      title={archivedOn ? `Archived on ${formatDate(archivedOn)}` : 'Archive'}
      icon="archive-outline"
      description="An archived entity takes no new postings. Its books stay readable, and stay in consolidated reports."
    >
      <ActionRow
        actions={[{ label: `${verb} entity`, variant: 'secondary', needsConnection: true, onPress: dialog.open }]}
      />
      <ConfirmDialog
        {...dialog.props}
        title={`${verb} ${name}?`}
        message={
          archivedOn ? 'Its books take postings again.' : 'Nothing can be posted to its books until you restore it.'
        }
        confirmLabel={verb}
        onConfirm={toggleArchived}
      />
    </FormSection>
  );
}
