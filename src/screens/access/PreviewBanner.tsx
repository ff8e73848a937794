import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button, Icon, showErrorToast, Text, tw } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { endPreview } from '../../store/previewActions';

export function PreviewBanner() {
  const { orgId, preview } = useOrganization();
  const exit = useMutation({ mutationFn: (id: string) => endPreview(orgId, id), onError: showErrorToast });
  if (!preview) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-3 bg-accent px-4 py-1.5`}>
      <Icon name="eye-outline" color="text" />
      <View role="status" style={tw`flex-1`}>
        <Text weight="bold">Previewing as {preview.member?.name ?? preview.roleName}</Text>
        <Text variant="secondary" color="text">
          {preview.member ? `${preview.roleName} | Read-only` : 'Read-only'}
        </Text>
      </View>
      <Button label="Exit preview" size="small" isBusy={exit.isPending} onPress={() => exit.mutate(preview.id)} />
    </View>
  );
}
