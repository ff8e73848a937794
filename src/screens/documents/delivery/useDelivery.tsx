import { Platform } from 'react-native';
import type { Document } from '../../../api/generated/api.schemas';
import { useListInvoiceMailings } from '../../../api/generated/invoice-delivery';
import { showErrorToast, type Action } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFileDownload } from '../../../hooks/useFileDownload';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { isPosted } from '../documentDisplay';
import { SendPdfSheet } from './SendPdfSheet';

export const EXPORT_WORDING = Platform.select<Pick<Action, 'label' | 'icon'>>({
  web: { label: 'Download PDF', icon: 'download-outline' },
  default: { label: 'Share PDF', icon: 'share-variant-outline' },
});

/** The PDF actions and the mailings of an invoice or a credit note. Any other document has none. */
export function useDelivery(document: Document | undefined) {
  const { orgId } = useOrganization();
  const canPost = useHasPermission('invoices.post');
  const download = useFileDownload();
  const sheet = useDisclosure();
  const hasPdf = document?.side === 'sales' && document.kind !== 'overpayment';
  const query = useListInvoiceMailings(orgId, document?.id ?? '', { query: { enabled: hasPdf } });
  if (!hasPdf) {
    return { mailings: [] };
  }
  const mailings = query.data?.items ?? [];
  const url = `/orgs/${orgId}/invoices/${document.id}/pdf`;
  const exportAction: Action = {
    ...EXPORT_WORDING,
    variant: 'secondary',
    needsConnection: true,
    isBusy: download.isPending,
    onPress: () => download.mutate({ url }, { onError: error => showErrorToast(error) }),
  };
  const sendAction: Action = { label: 'Send PDF', variant: 'secondary', needsConnection: true, onPress: sheet.open };
  const canSend = canPost && isPosted(document);
  const isDraft = document.status === 'draft';
  return {
    mailings,
    pinnedAction: canSend ? sendAction : !isDraft && exportAction,
    menuAction: (canSend || isDraft) && exportAction,
    // The form takes its recipient once, so it waits for the query.
    sheet: sheet.isOpen && !query.isLoading && (
      <SendPdfSheet
        {...{ document, exportAction }}
        recipient={query.data?.customerEmail ?? mailings[0]?.recipient ?? ''}
        onClose={sheet.close}
      />
    ),
  };
}
