import { useQuery } from '@tanstack/react-query';
import type { DocumentSide, DocumentSummary, ListInvoicesParams } from '../../api/generated/api.schemas';
import { NOT_PERSISTED } from '../../api/queryClient';
import { useOrganization } from '../../hooks/useOrganization';
import { DOCUMENT_SIDES } from '../documents/documentSides';

const PAGE_SIZE = 200;
/** The most documents that one payment covers. */
const MAX_DOCUMENT_COUNT = 1000;

type OpenDocumentFilter = Pick<ListInvoicesParams, 'entity' | 'partyId' | 'isCredit' | 'currency' | 'sort'>;

export interface OpenDocuments {
  documents: DocumentSummary[];
  /** Whether further documents are open, beyond the first `MAX_DOCUMENT_COUNT`. */
  isTruncated: boolean;
}

/** The documents with a balance, oldest first unless `filter.sort` is set. */
export function useOpenDocuments(side: DocumentSide, filter: OpenDocumentFilter, isEnabled = true) {
  const { orgId } = useOrganization();
  const { api } = DOCUMENT_SIDES[side];
  const params: ListInvoicesParams = { sort: 'oldest', ...filter, status: 'open', limit: PAGE_SIZE };

  async function fetchDocuments(signal: AbortSignal): Promise<OpenDocuments> {
    const documents: DocumentSummary[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.listDocuments(orgId, { ...params, cursor }, undefined, signal);
      documents.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && documents.length < MAX_DOCUMENT_COUNT);
    return { documents, isTruncated: cursor !== undefined };
  }

  return useQuery({
    ...NOT_PERSISTED,
    queryKey: [...api.getListKey(orgId, params), 'all'],
    queryFn: ({ signal }) => fetchDocuments(signal),
    enabled: isEnabled,
    // A form must not start from balances that an earlier visit cached.
    gcTime: 0,
  });
}
