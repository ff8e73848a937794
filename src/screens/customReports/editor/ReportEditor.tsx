import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { CustomReportColumn, CustomReportDefinition, CustomReportRow } from '../../../api/generated/api.schemas';
import {
  ActionBar,
  Banner,
  FormSection,
  FormSwitch,
  FormTextField,
  Screen,
  ScrollBody,
  SegmentedTabs,
  SelectField,
  tw,
  UnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import { useIsWide } from '../../../hooks/useIsWide';
import {
  COLUMN_KINDS,
  getColumnName,
  listColumnFacts,
  listOptions,
  listRowFacts,
  PERIODS,
  ROW_KINDS,
} from '../vocabulary';
import { ColumnSheet } from './ColumnSheet';
import { FilterSection } from './FilterSection';
import { ItemSection } from './ItemSection';
import { findFault, usePreview, type Fault } from './preview';
import { PreviewPane } from './PreviewPane';
import { RowSheet } from './RowSheet';

const DESIGN_PANE_WIDTH = 440;

const PHONE_TABS = [
  { value: 'design', label: 'Design' },
  { value: 'preview', label: 'Preview' },
] as const;

const reportSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  isShared: z.boolean(),
  definition: z.custom<CustomReportDefinition>(),
});

export type ReportValues = z.infer<typeof reportSchema>;

interface ReportEditorProps {
  title: string;
  initialValues: ReportValues;
  /** False on someone else's shared report. */
  canShare: boolean;
  onSave: (values: ReportValues) => Promise<void>;
}

/** The design beside its live preview, or on a phone in two tabs. */
export function ReportEditor({ title, initialValues, canShare, onSave }: ReportEditorProps) {
  const isWide = useIsWide();
  const form = useZodForm(reportSchema, initialValues);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const submission = useFormSubmission({ form, submitActions: [{ label: 'Save report', onSubmit: onSave }] });
  const [tab, setTab] = useState<'design' | 'preview'>('design');
  const [openRow, setOpenRow] = useState<CustomReportRow>();
  const [openColumn, setOpenColumn] = useState<CustomReportColumn>();
  const definition = useWatch({ control, name: 'definition' });
  const onChange = (changed: CustomReportDefinition) => form.setValue('definition', changed, { shouldDirty: true });
  const preview = usePreview(definition);
  const fault = findFault(preview.error);
  const openFault = ({ part, index }: Fault) =>
    part === 'rows' ? setOpenRow(definition.rows[index]) : setOpenColumn(definition.columns[index]);
  const shownTab = errors.name ? 'design' : tab;

  const design = (
    <>
      <FormSection>
        <FormTextField control={control} name="name" label="Report name" placeholder="Board pack P&L" />
        <SelectField
          label="Opens on"
          options={listOptions(PERIODS)}
          value={definition.period ?? 'year_to_date'}
          onChange={period => onChange({ ...definition, period })}
        />
        {canShare && (
          <FormSwitch
            control={control}
            name="isShared"
            label="Share with the organization"
            description="Each reader sees only the entities that they can open."
          />
        )}
      </FormSection>
      <ItemSection
        {...{ title: 'Rows', noun: 'row', icon: 'format-list-bulleted', kinds: ROW_KINDS }}
        items={definition.rows}
        getName={row => row.label}
        listFacts={listRowFacts}
        fault={fault?.part === 'rows' ? fault : undefined}
        onAdd={kind => setOpenRow({ key: createUuid(), kind, label: '' })}
        onOpen={setOpenRow}
        onReorder={rows => onChange({ ...definition, rows })}
      />
      <ItemSection
        {...{ title: 'Columns', noun: 'column', icon: 'table-large', kinds: COLUMN_KINDS }}
        items={definition.columns}
        getName={getColumnName}
        listFacts={column => listColumnFacts(column, definition)}
        fault={fault?.part === 'columns' ? fault : undefined}
        onAdd={kind => setOpenColumn({ key: createUuid(), kind })}
        onOpen={setOpenColumn}
        onReorder={columns => onChange({ ...definition, columns })}
      />
      <FilterSection
        filters={definition.filters ?? []}
        labels={preview.data?.filters}
        onChange={filters => onChange({ ...definition, filters })}
      />
    </>
  );
  const previewPane = <PreviewPane definition={definition} query={preview} onOpenFault={openFault} />;

  return (
    <Screen
      title={title}
      leading="close"
      header={!isWide && <SegmentedTabs tabs={PHONE_TABS} value={shownTab} onChange={setTab} />}
      footer={
        <>
          {submission.errorMessage && <Banner tone="danger" message={submission.errorMessage} />}
          <ActionBar actions={submission.actions} />
        </>
      }
    >
      {isWide ? (
        <View style={tw`flex-1 flex-row`}>
          <ScrollView
            style={[tw`grow-0`, { width: DESIGN_PANE_WIDTH }]}
            contentContainerStyle={tw`gap-4 py-4 pl-6 pr-2`}
            keyboardShouldPersistTaps="handled"
          >
            {design}
          </ScrollView>
          <View style={tw`min-w-0 flex-1 py-4 pl-2 pr-6`}>{previewPane}</View>
        </View>
      ) : shownTab === 'design' ? (
        <ScrollBody isPadded={false}>{design}</ScrollBody>
      ) : (
        previewPane
      )}
      {openRow && <RowSheet item={openRow} {...{ definition, onChange }} onClose={() => setOpenRow(undefined)} />}
      {openColumn && (
        <ColumnSheet item={openColumn} {...{ definition, onChange }} onClose={() => setOpenColumn(undefined)} />
      )}
      <UnsavedChangesGuard hasChanges={isDirty} isSubmitting={submission.isSubmitting} />
    </Screen>
  );
}
