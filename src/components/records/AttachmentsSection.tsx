import { useMutation } from '@tanstack/react-query';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { AttachmentRecordType } from '../../api/generated/api.schemas';
import { useListAttachments } from '../../api/generated/attachments';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import type { PickedFile } from '../../services/types';
import { ListSkeleton } from '../feedback/Skeleton';
import { showErrorToast, showToast } from '../feedback/toast';
import { QueryBoundary } from '../frames/QueryBoundary';
import { Button, type Action } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Section } from '../primitives/SectionHeading';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import {
  isDisplayableImage,
  MAX_ATTACHMENT_BYTE_COUNT,
  uploadAttachments,
  type AttachmentOwner,
} from './attachmentFiles';
import { InlinePicture, PendingFileRow, StoredFileRow } from './AttachmentRows';

interface AddButtonsProps extends Pick<Action, 'isBusy' | 'needsConnection'> {
  onAdd: (file: PickedFile) => void;
}

function AddButtons({ onAdd, ...state }: AddButtonsProps) {
  const { filePicker, imagePicker } = useServices();
  const isWide = useIsWide();

  function addFile(file: PickedFile | null) {
    if (file && (file.size ?? 0) > MAX_ATTACHMENT_BYTE_COUNT) {
      showToast(`${file.name} is larger than 15 MB. Choose a smaller file.`, 'danger');
    } else if (file) {
      onAdd(file);
    }
  }

  const buttonProps = { ...state, variant: 'text', size: 'small' } as const;
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 p-1`}>
      <Button
        {...buttonProps}
        label="Add file"
        icon="paperclip"
        onPress={() => filePicker.pickFile().then(addFile, showErrorToast)}
      />
      <Button
        {...buttonProps}
        label="Add photo"
        icon="image-outline"
        onPress={() => imagePicker.pickImage().then(addFile, showErrorToast)}
      />
      {isWide && (
        <Text variant="caption" align="right" style={tw`flex-1 pr-3`}>
          PDF, pictures, Excel, Word or text, up to 15 MB each
        </Text>
      )}
    </View>
  );
}

interface StoredFilesProps extends AttachmentOwner {
  /** Shows the first picture, such as a receipt, without a press. */
  showsFirstPicture?: boolean;
}

function StoredFiles({
  emptyText,
  showsFirstPicture,
  recordType,
  recordId,
}: StoredFilesProps & { emptyText?: string }) {
  const query = useListAttachments(useOrganization().orgId, { recordType, recordId });
  const picture = showsFirstPicture && query.data?.items.find(item => isDisplayableImage(item.contentType));
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
      {({ items }) =>
        items.length === 0 && emptyText ? (
          <Text variant="secondary" style={tw`p-3`}>
            {emptyText}
          </Text>
        ) : (
          <>
            {picture && <InlinePicture attachment={picture} />}
            {items.map(attachment => (
              <StoredFileRow key={attachment.id} attachment={attachment} />
            ))}
          </>
        )
      }
    </QueryBoundary>
  );
}

/** The files of a saved record. An added file is uploaded at once. */
export function AttachmentsSection({ canAdd, showsFirstPicture, ...owner }: StoredFilesProps & { canAdd: boolean }) {
  const { orgId } = useOrganization();
  const upload = useMutation({ mutationFn: (file: PickedFile) => uploadAttachments(orgId, owner, [file]) });
  return (
    <Section title="Attachments" icon="paperclip">
      <Card isPadded={false}>
        <StoredFiles
          {...owner}
          showsFirstPicture={showsFirstPicture}
          emptyText={canAdd ? undefined : 'No files are attached.'}
        />
        {canAdd && <AddButtons onAdd={upload.mutate} isBusy={upload.isPending} needsConnection />}
      </Card>
    </Section>
  );
}

interface FormAttachmentsProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** A field of `pendingFilesSchema`. Pass its value to `uploadAttachments` after saving the record. */
  name: FieldPath<TValues>;
  recordType: AttachmentRecordType;
  /** Absent until the record is first saved. */
  recordId?: string;
}

/** The files of a record in a FormScreen. Added files stay in the form, and count as unsaved changes. */
export function FormAttachments<TValues extends FieldValues, TOutput>(props: FormAttachmentsProps<TValues, TOutput>) {
  const { control, name, recordType, recordId } = props;
  const { field } = useController({ control, name });
  const files: PickedFile[] = field.value;
  return (
    <View style={!useIsWide() && tw`px-4 pb-4 pt-1`}>
      <Section title="Attachments" icon="paperclip">
        <Card isPadded={false}>
          {recordId && <StoredFiles recordType={recordType} recordId={recordId} />}
          {files.map((file, index) => (
            <PendingFileRow
              key={`${index}:${file.uri}`}
              file={file}
              onRemove={() => field.onChange(files.filter((_, otherIndex) => otherIndex !== index))}
            />
          ))}
          <AddButtons onAdd={file => field.onChange([...files, file])} />
        </Card>
      </Section>
    </View>
  );
}
