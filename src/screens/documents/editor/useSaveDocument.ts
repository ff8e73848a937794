import { useState } from 'react';
import type { UseFormSetValue } from 'react-hook-form';
import type { Document } from '../../../api/generated/api.schemas';
import { submitBill } from '../../../api/generated/bills';
import { showSuccess, showToast } from '../../../components';
import { uploadAttachments } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { DOCUMENT_SIDES } from '../documentSides';
import { mapLineErrors, toDocumentInput, type DocumentValues, type ValidDocumentValues } from './documentForm';
import { getIdentity, type EditorSubject } from './editorSubject';

/** Saving and posting are two requests. After a refused posting, the form goes on to edit the draft that it saved. */
export function useSaveDocument(subject: EditorSubject, setValue: UseFormSetValue<DocumentValues>) {
  const { orgId } = useOrganization();
  const { api, recordType } = DOCUMENT_SIDES[subject.side];
  const [savedDocument, setSavedDocument] = useState(subject.document);

  async function storeValues(values: ValidDocumentValues) {
    const input = toDocumentInput(values, getIdentity(subject));
    const document = await (savedDocument
      ? api.updateDocument(orgId, savedDocument.id, { ...input, version: savedDocument.version })
      : api.createDocument(orgId, input)
    ).catch(error => Promise.reject(mapLineErrors(error, values.lines)));
    setSavedDocument(document);
    const files = values.receipt ? [values.receipt, ...values.files] : values.files;
    const isAttached = await uploadAttachments(orgId, { recordType, recordId: document.id }, files);
    setValue('files', []);
    setValue('receipt', null);
    return { document, isAttached };
  }

  async function saveDocument(values: ValidDocumentValues): Promise<Document> {
    const { document, isAttached } = await storeValues(values);
    if (isAttached) {
      showToast(`${document.number ?? 'The draft'} was saved.`);
    }
    return document;
  }

  async function postDocument(values: ValidDocumentValues): Promise<Document> {
    const { document, isAttached } = await storeValues(values);
    const posted = await api
      .postDocument(orgId, document.id)
      .catch(error => Promise.reject(mapLineErrors(error, values.lines)));
    if (isAttached) {
      showSuccess(`${posted.number} posted`);
    }
    return posted;
  }

  async function submitDocument(values: ValidDocumentValues): Promise<Document> {
    const { document, isAttached } = await storeValues(values);
    // Approvers get the files that the bill has when it is submitted.
    if (!isAttached) {
      return document;
    }
    const submitted = await submitBill(orgId, document.id);
    showSuccess('Submitted for approval');
    return submitted;
  }

  return { savedDocument, saveDocument, postDocument, submitDocument };
}
