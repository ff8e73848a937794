import { useState } from 'react';
import type { Document } from '../../../api/generated/api.schemas';
import { Banner, FormScreen, FormSection, FormTextField, useZodForm } from '../../../components';
import { FormAttachments } from '../../../components/records';
import { useHasPermission } from '../../../hooks/useOrganization';
import { DOCUMENT_SIDES } from '../documentSides';
import { BillableItemsBanner } from './BillableItemsBanner';
import { documentSchema, type DocumentValues } from './documentForm';
import { DocumentLinesEditor } from './DocumentLinesEditor';
import { DocumentWarehouseField } from './DocumentWarehouseField';
import type { EditorSubject } from './editorSubject';
import { EditorTotals } from './EditorTotals';
import { HeaderFields } from './HeaderFields';
import { useSaveDocument } from './useSaveDocument';

interface EditorBannerProps {
  subject: EditorSubject;
  savedDocument: Document | undefined;
}

function EditorBanner({
  subject: { document, original, purchaseRequest, lockedReason },
  savedDocument,
}: EditorBannerProps) {
  if (lockedReason) {
    return <Banner tone="warning" icon="lock-outline" message={`The amounts are locked. ${lockedReason}`} />;
  }
  if (document?.number) {
    return <Banner message="It is posted. Changing an amount reverses its entry and posts a new one." />;
  }
  if (document?.approval?.requestId) {
    return <Banner message="It was submitted for approval. After a change to an amount, it must be submitted again." />;
  }
  if (savedDocument && !document) {
    return <Banner icon="content-save-outline" message="Saved as a draft." />;
  }
  if (purchaseRequest) {
    return <Banner icon="cart-outline" message={`Spends the approved purchase request ${purchaseRequest.name}.`} />;
  }
  return (
    original && (
      <Banner message={`Corrects ${original.name}, at its exchange rate. Remove or reduce lines to credit a part.`} />
    )
  );
}

interface DocumentEditorProps {
  title: string;
  subject: EditorSubject;
  initialValues: DocumentValues;
  onSaved: (document: Document) => void;
}

export function DocumentEditor({ title, subject, initialValues, onSaved }: DocumentEditorProps) {
  const { side, entity, isCredit, document, original, lockedReason } = subject;
  const { recordType, permissions } = DOCUMENT_SIDES[side];
  const isDraft = !document?.number;
  const [needsApproval, setNeedsApproval] = useState(false);
  const isUnsubmitted = isDraft && !document?.approval?.requestId;
  const canCreate = useHasPermission(permissions.create);
  const canPost = useHasPermission(permissions.post) && isUnsubmitted && !needsApproval;
  const canSubmit = canCreate && isUnsubmitted && needsApproval;
  const form = useZodForm(documentSchema, initialValues);
  const { savedDocument, saveDocument, postDocument, submitDocument } = useSaveDocument(subject, form.setValue);
  return (
    <FormScreen
      title={title}
      subtitle={entity.name}
      isFullWidth
      form={form}
      header={<EditorBanner subject={subject} savedDocument={savedDocument} />}
      footer={<EditorTotals subject={subject} documentId={savedDocument?.id} onApprovalNeedChange={setNeedsApproval} />}
      submitActions={[
        {
          label: isDraft ? 'Save draft' : 'Save changes',
          variant: canPost || canSubmit ? 'secondary' : 'primary',
          onSubmit: async values => onSaved(await saveDocument(values)),
        },
        canSubmit && { label: 'Submit', onSubmit: async values => onSaved(await submitDocument(values)) },
        canPost && { label: 'Post', onSubmit: async values => onSaved(await postDocument(values)) },
      ]}
    >
      <FormSection>
        <HeaderFields subject={subject} offersScan={side === 'purchases' && !savedDocument && !original} />
        {side === 'sales' && canCreate && !isCredit && !lockedReason && <BillableItemsBanner entity={entity} />}
      </FormSection>
      <DocumentLinesEditor subject={subject} />
      <FormSection>
        {side === 'sales' && <DocumentWarehouseField subject={subject} />}
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          hint={side === 'sales' ? 'The customer sees these on the PDF.' : undefined}
          isOptional
          multiline
        />
      </FormSection>
      {canCreate && (
        <FormAttachments control={form.control} name="files" recordType={recordType} recordId={savedDocument?.id} />
      )}
    </FormScreen>
  );
}
