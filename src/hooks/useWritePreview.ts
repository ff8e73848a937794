import { useQuery } from '@tanstack/react-query';
import { getErrorMessage, isApiError } from '../api/ApiError';
import { NOT_PERSISTED } from '../api/queryClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useOrganization } from './useOrganization';

type FetchPreview<TInput, TPreview> = (
  orgId: string,
  input: TInput,
  options: undefined,
  signal: AbortSignal,
) => Promise<TPreview>;

/** What the server would record for `input`, or why it would refuse. Both are absent while `input` is changing. */
export function useWritePreview<TInput, TPreview>(
  name: string,
  input: TInput | undefined,
  fetchPreview: FetchPreview<TInput, TPreview>,
): { preview?: TPreview; refusal?: string } {
  const { orgId } = useOrganization();
  const bodyText = input && JSON.stringify(input);
  const settledText = useDebouncedValue(bodyText);
  const { data, error } = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, name, settledText],
    queryFn: ({ signal }) => fetchPreview(orgId, JSON.parse(settledText ?? ''), undefined, signal),
    enabled: settledText !== undefined,
    // A preview takes the entity's lock, and a refetch after the save would be refused.
    staleTime: 'static',
    gcTime: 0,
  });
  const refusal = error
    ? (isApiError(error) && Object.values(error.fieldErrors)[0]) || getErrorMessage(error)
    : undefined;
  return bodyText === settledText ? { preview: data, refusal } : {};
}
