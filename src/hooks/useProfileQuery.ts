import { useQuery } from '@tanstack/react-query';
import { NOT_PERSISTED, PROFILE_QUERY_KEY } from '../api/queryClient';
import { loadProfile } from '../store/sessionActions';

/** Keeps the session's profile current: on start, on focus, on reconnection and after every write. */
export function useProfileQuery() {
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => loadProfile(), ...NOT_PERSISTED });
}
