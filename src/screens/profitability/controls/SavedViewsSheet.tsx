import { useState } from 'react';
import { z } from 'zod';
import type { ProfitView } from '../../../api/generated/api.schemas';
import {
  useCreateProfitabilityView,
  useDeleteProfitabilityView,
  useListProfitabilityViews,
} from '../../../api/generated/profitability';
import {
  ActionRow,
  ConfirmDialog,
  FormSheet,
  FormSwitch,
  FormTextField,
  IconButton,
  ListRow,
  ListSkeleton,
  nameSchema,
  QueryBoundary,
  Sheet,
  showToast,
  useZodForm,
} from '../../../components';
import type { SheetVisibility } from '../../../components/sheets/sheetTypes';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission } from '../../../hooks/useOrganization';
import { formatDateRange } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { toSavedSettings, toSettingParams, type Settings, type SettingsProps } from '../settings';
import { DIMENSIONS, LAYOUT_TABS } from '../vocabulary';

const viewSchema = z.object({ name: nameSchema, keepsDates: z.boolean() });

function listFacts({ settings: { layout, dimension = 'customer', from, to, allocate, filters = {} } }: ProfitView) {
  const filterCount = Object.values(filters).filter(Boolean).length;
  return [
    `${LAYOUT_TABS.find(tab => tab.value === layout)?.label} by ${DIMENSIONS[dimension].noun}`,
    from && to ? formatDateRange({ from, to }) : 'Year to date',
    filterCount > 0 && formatCount(filterCount, 'filter'),
    allocate && 'Overhead allocated',
  ];
}

function SaveViewSheet({ settings, onClose }: { settings: Settings; onClose: () => void }) {
  const form = useZodForm(viewSchema, { name: '', keepsDates: settings.params.from !== undefined });
  const createView = useCreateProfitabilityView();
  async function saveView({ name, keepsDates }: z.output<typeof viewSchema>) {
    await createView.mutateAsync({
      orgId: settings.orgId,
      data: { name, settings: toSavedSettings(settings, keepsDates) },
    });
    showToast('View saved');
  }
  return (
    <FormSheet
      title="Save view"
      subtitle="Everyone who can see reports can open it."
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveView }]}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Name" autoFocus />
      <FormSwitch
        control={form.control}
        name="keepsDates"
        label={`Always show ${formatDateRange(settings.period)}`}
        description="Otherwise it opens on the year to date."
      />
    </FormSheet>
  );
}

function ViewList({ settings, onChange, onClose }: SettingsProps & { onClose: () => void }) {
  const query = useListProfitabilityViews(settings.orgId);
  const deleteView = useDeleteProfitabilityView();
  const [viewToDelete, setViewToDelete] = useState<ProfitView>();
  const renderView = (view: ProfitView) => (
    <ListRow
      key={view.id}
      title={view.name}
      facts={listFacts(view)}
      onPress={() => {
        onChange(toSettingParams(view.settings));
        onClose();
      }}
      trailingControl={
        view.allowedActions.includes('delete') && (
          <IconButton icon="trash-can-outline" label={`Delete ${view.name}`} onPress={() => setViewToDelete(view)} />
        )
      }
    />
  );
  return (
    <>
      <QueryBoundary
        isCompact
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        isEmpty={page => page.items.length === 0}
        empty={{
          icon: 'bookmark-outline',
          tone: 'neutral',
          title: 'No saved views yet',
          message: 'A view keeps the layout, the filters and the overhead choices under a name.',
        }}
      >
        {page => page.items.map(renderView)}
      </QueryBoundary>
      {viewToDelete && (
        <ConfirmDialog
          isOpen
          title={`Delete ${viewToDelete.name}?`}
          message="The view is removed for everyone. No figures change."
          confirmLabel="Delete view"
          variant="danger"
          onConfirm={() => deleteView.mutateAsync({ orgId: settings.orgId, id: viewToDelete.id })}
          onClose={() => setViewToDelete(undefined)}
        />
      )}
    </>
  );
}

export function SavedViewsSheet({ isOpen, onClose, ...props }: SettingsProps & SheetVisibility) {
  const saveSheet = useDisclosure();
  const footer = useHasPermission('reports.manage') && (
    <ActionRow actions={[{ label: 'Save this view', icon: 'plus', onPress: saveSheet.open, needsConnection: true }]} />
  );
  return (
    <Sheet title="Saved views" isPadded={false} {...{ isOpen, onClose, footer }}>
      <ViewList {...props} onClose={onClose} />
      {saveSheet.props.isOpen && <SaveViewSheet settings={props.settings} onClose={saveSheet.close} />}
    </Sheet>
  );
}
