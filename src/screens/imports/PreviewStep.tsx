import type { ImportKindDescription, ImportPreview, ImportResult } from '../../api/generated/api.schemas';
import { Card, CardGrid, ConfirmDialog, Section, StatTile, Switch } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { localizeValue } from '../../utils/localizeText';
import { formatNumber } from '../../utils/money';
import { formatRecordCount, KIND_PRESENTATIONS } from './kinds';
import { PreviewSection } from './PreviewSection';
import { SampleRows } from './SampleRows';
import { StepLayout } from './StepLayout';
import type { ImportFlow } from './useImportFlow';

interface PreviewStepProps {
  kind: ImportKindDescription;
  flow: ImportFlow;
  result: ImportResult;
  preview: ImportPreview;
}

export function PreviewStep({ kind, flow, result: { importedCount, skippedCount }, preview }: PreviewStepProps) {
  const hasNewRecords = importedCount > 0;
  const isWide = useIsWide();
  // Import takes the position of Continue, so without a confirmation a double tap would post the file.
  const confirmation = useDisclosure();
  const importLabel = `Import ${formatRecordCount(importedCount, kind)}`;
  const startImport = () => {
    // Not awaited, so that the dialog closes and shows the progress behind it.
    void flow.importFile();
  };
  const renderSections = (isWarning: boolean) =>
    preview.sections
      .filter(section => section.isWarning === isWarning)
      .map(section => <PreviewSection key={section.title} section={section} />);
  return (
    <StepLayout
      title={hasNewRecords ? 'Ready to import' : 'Nothing new to import'}
      description={
        hasNewRecords
          ? `${flow.file?.name} passed every check. Nothing is saved yet.`
          : `Importing ${flow.file?.name} would add nothing to your books.`
      }
      actions={[
        { label: 'Back', variant: 'secondary', onPress: flow.goBack },
        hasNewRecords
          ? { label: importLabel, needsConnection: true, onPress: confirmation.open }
          : { label: 'Choose file', icon: 'file-upload-outline', needsConnection: true, onPress: flow.pickFile },
      ]}
    >
      <CardGrid minItemWidth={isWide ? 220 : 150}>
        <StatTile label={`New ${kind.pluralRecordName}`} value={formatNumber(importedCount)} />
        <StatTile label="Skipped" value={formatNumber(skippedCount)} />
        {preview.totals.map(({ label, value }) => (
          <StatTile key={label} label={label} value={localizeValue(label, value)} />
        ))}
      </CardGrid>
      {renderSections(true)}
      {kind.kind === 'bank-statement' && (
        <Card>
          <Switch
            label="Flip the signs"
            description="Turn this on if money in and money out above are the wrong way round."
            value={preview.layout.flipsSigns}
            onChange={flipSigns => flow.answerQuestions({ flipSigns })}
          />
        </Card>
      )}
      <Section title="First rows, as read" icon="table">
        <SampleRows preview={preview} fields={kind.fields} />
      </Section>
      {renderSections(false)}
      <ConfirmDialog
        {...confirmation.props}
        title={`${importLabel}?`}
        message={KIND_PRESENTATIONS[kind.kind].effect}
        confirmLabel="Import now"
        onConfirm={startImport}
      />
    </StepLayout>
  );
}
