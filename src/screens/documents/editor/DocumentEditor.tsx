import type { Document } from '../../../api/generated/api.schemas';
import { Banner, FormScreen, FormSection, FormTextField, useZodForm } from '../../../components';
import { FormAttachments } from '../../../components/records';
import { useHasPermission } from '../../../hooks/useOrganization';
import { DOCUMENT_SIDES } from '../documentSides';
import { documentSchema, type DocumentValues } from './documentForm';
import { DocumentLinesEditor } from './DocumentLinesEditor';
import type { EditorSubject } from './editorSubject';
import { EditorTotals } from './EditorTotals';
import { HeaderFields } from './HeaderFields';
import { useSaveDocument } from './useSaveDocument';

interface EditorBannerProps {
  subject: EditorSubject;
  savedDocument: Document | undefined;
}

function EditorBanner({ subject: { document, original, lockedReason }, savedDocument }: EditorBannerProps) {
  if (lockedReason) {
    return <Banner tone="warning" icon="lock-outline" message={`The amounts are locked. ${lockedReason}`} />;
  }
  if (document?.number) {
    return <Banner message="It is posted. Changing an amount reverses its entry and posts a new one." />;
  }
  if (savedDocument && !document) {
    return <Banner icon="content-save-outline" message="Saved as a draft." />;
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
  const { side, entity, document } = subject;
  const { recordType, permissions } = DOCUMENT_SIDES[side];
  const isDraft = !document?.number;
  const canPost = useHasPermission(permissions.post) && isDraft;
  const canAttach = useHasPermission(permissions.create);
  const form = useZodForm(documentSchema, initialValues);
  const { savedDocument, saveDocument, postDocument } = useSaveDocument(subject, form.setValue);
  return (
    <FormScreen
      title={title}
      subtitle={entity.name}
      isFullWidth
      form={form}
      header={<EditorBanner subject={subject} savedDocument={savedDocument} />}
      footer={<EditorTotals subject={subject} documentId={savedDocument?.id} />}
      submitActions={[
        {
          label: isDraft ? 'Save draft' : 'Save changes',
          variant: canPost ? 'secondary' : 'primary',
          onSubmit: async values => onSaved(await saveDocument(values)),
        },
        canPost && { label: 'Post', onSubmit: async values => onSaved(await postDocument(values)) },
      ]}
    >
      <FormSection>
        <HeaderFields subject={subject} />
      </FormSection>
      <DocumentLinesEditor subject={subject} />
      <FormSection>
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          hint={side === 'sales' ? 'The customer sees these on the PDF.' : undefined}
          isOptional
          multiline
        />
      </FormSection>
      {canAttach && (
        <FormAttachments control={form.control} name="files" recordType={recordType} recordId={savedDocument?.id} />
      )}
    </FormScreen>
  );
}
