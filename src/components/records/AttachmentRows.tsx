import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { Attachment } from '../../api/generated/api.schemas';
import { deleteAttachment } from '../../api/generated/attachments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useOrganization } from '../../hooks/useOrganization';
import type { PickedFile } from '../../services/types';
import { formatShortDate } from '../../utils/dates';
import { joinFacts, type Fact } from '../../utils/text';
import { showErrorToast } from '../feedback/toast';
import { QueryBoundary } from '../frames/QueryBoundary';
import { ActionRow } from '../layout/ActionBar';
import { Avatar } from '../primitives/Avatar';
import { IconButton } from '../primitives/IconButton';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { Sheet } from '../sheets/Sheet';
import { tw } from '../tw';
import { formatFileSize, getAttachmentUrl, isDisplayableImage, useAttachmentImage } from './attachmentFiles';

const PREVIEW_WIDTH = 720;

function getFileIcon(contentType: string): IconName {
  if (contentType.startsWith('image/')) {
    return 'image-outline';
  }
  return contentType === 'application/pdf' ? 'file-pdf-box' : 'file-document-outline';
}

interface FileRowProps {
  name: string;
  contentType: string;
  facts: readonly Fact[];
  onOpen: (() => void) | undefined;
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

function FileRow({ name, contentType, facts, onOpen, onRemove, children }: FileRowProps) {
  return (
    <View style={tw`flex-row items-center border-b border-border pr-1`}>
      <Touchable
        aria-label={`Open ${name}`}
        disabled={!onOpen}
        onPress={() => onOpen?.()}
        style={tw`min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2`}
      >
        <Avatar icon={getFileIcon(contentType)} />
        <View style={tw`flex-1`}>
          <Text weight="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="secondary">{joinFacts(facts)}</Text>
        </View>
      </Touchable>
      {onRemove && (
        <IconButton icon="trash-can-outline" color="textSecondary" label={`Remove ${name}`} onPress={onRemove} />
      )}
      {children}
    </View>
  );
}

function Picture({ uri, name }: { uri: string; name: string }) {
  return <Image source={{ uri }} alt={name} resizeMode="contain" style={tw`h-110 w-full rounded-card bg-background`} />;
}

function StoredPicture({ attachment }: { attachment: Attachment }) {
  return (
    <QueryBoundary query={useAttachmentImage(attachment)} isCompact>
      {uri => <Picture uri={uri} name={attachment.fileName} />}
    </QueryBoundary>
  );
}

/** A picture above the rows of files, which opens at full size. */
export function InlinePicture({ attachment }: { attachment: Attachment }) {
  const { data: uri } = useAttachmentImage(attachment);
  const preview = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={`Enlarge ${attachment.fileName}`}
        highlight="opacity"
        onPress={preview.open}
        style={tw`h-56 border-b border-border bg-neutralSurface p-2`}
      >
        {uri ? <Image source={{ uri }} alt="" resizeMode="contain" style={tw`flex-1`} /> : null}
      </Touchable>
      <Sheet title={attachment.fileName} width={PREVIEW_WIDTH} {...preview.props}>
        <StoredPicture attachment={attachment} />
      </Sheet>
    </>
  );
}

export function StoredFileRow({ attachment }: { attachment: Attachment }) {
  const { id, fileName, contentType, byteCount, uploadedBy, uploadedAt, allowedActions } = attachment;
  const { orgId } = useOrganization();
  const preview = useDisclosure();
  const removal = useDisclosure();
  const download = useFileDownload();
  const downloadAttachment = () =>
    download.mutate({ url: getAttachmentUrl(orgId, id), fileName }, { onError: error => showErrorToast(error) });
  const downloadAction = { label: 'Download', onPress: downloadAttachment, isBusy: download.isPending };
  return (
    <FileRow
      name={fileName}
      contentType={contentType}
      facts={[formatFileSize(byteCount), uploadedBy?.name, formatShortDate(uploadedAt)]}
      onOpen={isDisplayableImage(contentType) ? preview.open : downloadAttachment}
      onRemove={allowedActions.includes('delete') ? removal.open : undefined}
    >
      <Sheet
        title={fileName}
        width={PREVIEW_WIDTH}
        footer={<ActionRow actions={[{ ...downloadAction, icon: 'download-outline', needsConnection: true }]} />}
        {...preview.props}
      >
        <StoredPicture attachment={attachment} />
      </Sheet>
      <ConfirmDialog
        title={`Remove ${fileName}?`}
        message="The file is deleted now. This can't be undone."
        confirmLabel="Remove"
        variant="danger"
        onConfirm={() => deleteAttachment(orgId, id)}
        {...removal.props}
      />
    </FileRow>
  );
}

export function PendingFileRow({ file, onRemove }: { file: PickedFile; onRemove: () => void }) {
  const preview = useDisclosure();
  return (
    <FileRow
      name={file.name}
      contentType={file.mimeType}
      facts={[file.size !== null && formatFileSize(file.size), 'Attached when you save']}
      onOpen={isDisplayableImage(file.mimeType) ? preview.open : undefined}
      onRemove={onRemove}
    >
      <Sheet title={file.name} width={PREVIEW_WIDTH} {...preview.props}>
        <Picture uri={file.uri} name={file.name} />
      </Sheet>
    </FileRow>
  );
}
