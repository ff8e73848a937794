import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Preferences } from '../../api/generated/api.schemas';
import { getGetPreferencesQueryKey, updatePreferences, useGetPreferences } from '../../api/generated/preferences';
import { showErrorToast } from '../../components/feedback/toast';
import { useOrganization } from '../../hooks/useOrganization';

/** The member's own choices. A change shows at once, and is taken back with a message if the server refuses it. */
export function usePreferences() {
  const { orgId } = useOrganization();
  const queryClient = useQueryClient();
  const stored = useGetPreferences(orgId).data;
  const mutation = useMutation({
    // One at a time, so that quick changes reach the server in order.
    scope: { id: 'preferences' },
    mutationFn: (changes: Partial<Preferences>) => updatePreferences(orgId, changes),
    onSuccess: saved => queryClient.setQueryData(getGetPreferencesQueryKey(orgId), saved),
    onError: error => showErrorToast(error),
  });
  const preferences = stored && mutation.isPending ? { ...stored, ...mutation.variables } : stored;
  return { preferences, changePreferences: mutation.mutate };
}
