import { useMutation } from '@tanstack/react-query';
import type { NewAccessPreview } from '../../api/generated/api.schemas';
import { showErrorToast, type Action } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { startPreview } from '../../store/previewActions';

export function usePreviewAction(subject: NewAccessPreview): Action {
  const { orgId } = useOrganization();
  const preview = useMutation({ mutationFn: () => startPreview(orgId, subject), onError: showErrorToast });
  return {
    label: 'Preview as',
    icon: 'eye-outline',
    variant: 'secondary',
    needsConnection: true,
    isBusy: preview.isPending,
    onPress: () => preview.mutate(),
  };
}
