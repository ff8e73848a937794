import { useMutation } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { uploadFile } from '../../../api/fileTransfer';
import type { InvoiceDetails } from '../../../api/generated/api.schemas';
import { deleteInvoiceLogo } from '../../../api/generated/invoice-delivery';
import { Button, FormSection, Icon, showErrorToast, Text, tw } from '../../../components';
import { useStoredImage } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { useServices } from '../../../services/ServicesContext';

function LogoPicture({ url }: { url: string }) {
  const { data: uri, error } = useStoredImage(url, 0);
  if (error) {
    return <Text variant="caption">The logo didn't load.</Text>;
  }
  return uri ? <Image source={{ uri }} alt="Logo" resizeMode="contain" style={tw`h-full w-full`} /> : null;
}

export function LogoSection({ entityId, hasLogo }: { entityId: string; hasLogo: boolean }) {
  const { orgId } = useOrganization();
  const { imagePicker } = useServices();
  const url = `/orgs/${orgId}/entities/${entityId}/invoice-logo`;
  const onError = (error: unknown) => showErrorToast(error);
  const removal = useMutation({ mutationFn: () => deleteInvoiceLogo(orgId, entityId), onError });
  const upload = useMutation({
    mutationFn: async () => {
      const file = await imagePicker.pickImage();
      return file && uploadFile<InvoiceDetails>({ url, params: { fileName: file.name }, file });
    },
    onError,
  });
  return (
    <FormSection title="Logo" icon="image-outline" description="A PNG or JPEG of up to 5 MB. It is saved at once.">
      <View style={tw`flex-row items-center gap-4`}>
        <View style={tw`h-20 w-44 items-center justify-center rounded-card border border-border bg-surface p-2`}>
          {hasLogo ? <LogoPicture url={url} /> : <Icon name="image-outline" size={28} color="textSecondary" />}
        </View>
        <View style={tw`shrink flex-row flex-wrap gap-2`}>
          <Button
            label={hasLogo ? 'Replace logo' : 'Add logo'}
            variant="secondary"
            size="small"
            needsConnection
            isBusy={upload.isPending}
            onPress={() => upload.mutate()}
          />
          {hasLogo && (
            <Button
              label="Remove logo"
              variant="text"
              size="small"
              isBusy={removal.isPending}
              onPress={() => removal.mutate()}
            />
          )}
        </View>
      </View>
    </FormSection>
  );
}
