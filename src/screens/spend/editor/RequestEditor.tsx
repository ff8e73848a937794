import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Entity, SpendStatus } from '../../../api/generated/api.schemas';
import { useListAttachments } from '../../../api/generated/attachments';
import { Banner, FormScreen, tw, useZodForm, type ActionList, type SubmitAction } from '../../../components';
import { AttachmentsSection, FormAttachments } from '../../../components/records';
import { ALLOWANCE_KINDS, SPEND_TYPES } from '../../../components/spend';
import { useIsWide } from '../../../hooks/useIsWide';
import { useOrganization } from '../../../hooks/useOrganization';
import { AllowanceSection } from './AllowanceSection';
import { DetailsSection, type RequestScanOptions } from './DetailsSection';
import type { SpendDraftPayload } from './draftPayload';
import { LinksSection } from './LinksSection';
import { requestSchema, type RequestValues } from './requestForm';
import { AllocationSection, RequestLinesEditor } from './RequestLines';
import { RoutePreviewSection, SubmissionBar } from './RoutePreview';
import { useSaveRequest, type SaveOptions } from './useSaveRequest';

const RESTART_WARNING =
  'This request is with its approvers. Changing anything but the description restarts approval. To change its files, withdraw it first.';

type SaveRequest = (values: RequestValues, intent: SpendDraftPayload['intent']) => Promise<void>;

function listSubmitActions(status: SpendStatus, saveRequest: SaveRequest): ActionList<SubmitAction<RequestValues>> {
  const createAction = (label: string, intent: SpendDraftPayload['intent']): SubmitAction<RequestValues> => ({
    label,
    variant: intent === 'save' ? 'secondary' : 'primary',
    needsConnection: false,
    onSubmit: values => saveRequest(values, intent),
  });
  if (status === 'submitted') {
    return [createAction('Save changes', 'resubmit')];
  }
  return status === 'changes_requested'
    ? [createAction('Save for later', 'save'), createAction('Resubmit', 'submit')]
    : [createAction('Save draft', 'save'), createAction('Submit', 'submit')];
}

function useHasStoredFiles(recordId: string | undefined): boolean {
  const params = { recordType: 'spend_request', recordId: recordId ?? '' } as const;
  const query = useListAttachments(useOrganization().orgId, params, { query: { enabled: recordId !== undefined } });
  return Boolean(query.data?.items.length);
}

function ReadOnlyAttachments({ recordId }: { recordId: string }) {
  return (
    <View style={!useIsWide() && tw`px-4 pb-4 pt-1`}>
      <AttachmentsSection recordType="spend_request" recordId={recordId} canAdd={false} />
    </View>
  );
}

interface RequestEditorProps extends Omit<SaveOptions, 'entityId'>, RequestScanOptions {
  entity: Entity;
  initialValues: RequestValues;
  /** Defaults to "New …" for the form's type. */
  title?: string;
  status?: SpendStatus;
  /** Why the request is back with its requester. */
  banner?: ReactNode;
}

export function RequestEditor(props: RequestEditorProps) {
  const { entity, initialValues, title, status = 'draft', banner, defaultDate, onCancelFirstCapture } = props;
  const form = useZodForm(requestSchema, initialValues);
  const type = useWatch({ control: form.control, name: 'type' });
  const [isSplit, setIsSplit] = useState(initialValues.lines.length > 1);
  const { saveRequest, recordId } = useSaveRequest(form, { ...props, entityId: entity.id });
  const hasStoredFiles = useHasStoredFiles(recordId);
  const previewContext = { entityId: entity.id, requestId: recordId, hasStoredFiles };
  const isSubmitted = status === 'submitted';
  const allowanceKind = initialValues.lines.every(line => line.allowanceKind) && initialValues.lines[0].allowanceKind;
  const name = allowanceKind ? `${ALLOWANCE_KINDS[allowanceKind].label} claim` : SPEND_TYPES[type].name;
  return (
    <FormScreen
      title={title ?? `New ${name.toLowerCase()}`}
      subtitle={entity.name}
      form={form}
      isFullWidth={isSplit}
      header={
        <>
          {banner}
          {isSubmitted && <Banner tone="warning" icon="restore" message={RESTART_WARNING} />}
        </>
      }
      footer={<SubmissionBar {...previewContext} isFullWidth={isSplit} />}
      submitActions={listSubmitActions(status, saveRequest)}
    >
      {allowanceKind ? (
        <AllowanceSection entity={entity} kind={allowanceKind} isSplit={isSplit} />
      ) : (
        <DetailsSection
          {...{ entity, isSplit, defaultDate, onCancelFirstCapture }}
          asksForReceipt={!isSubmitted && !hasStoredFiles}
        />
      )}
      {isSplit ? (
        <RequestLinesEditor entity={entity} />
      ) : (
        <AllocationSection entityId={entity.id} onSplit={() => setIsSplit(true)} />
      )}
      <LinksSection entityId={entity.id} />
      <RoutePreviewSection {...previewContext} />
      {isSubmitted && recordId ? (
        <ReadOnlyAttachments recordId={recordId} />
      ) : (
        <FormAttachments control={form.control} name="files" recordType="spend_request" recordId={recordId} />
      )}
    </FormScreen>
  );
}
