import { getErrorMessage } from '../../api/ApiError';
import { Banner } from '../../components';
import type { AuthRequest } from './useAuthRequest';

/** Shows a failure that belongs to no field, with Retry when the server gave no answer. */
export function AuthErrorBanner({ request: { error, retry } }: { request: AuthRequest }) {
  if (!error || error.status === 401 || error.status === 422) {
    return null;
  }
  const action = error.isConnectionFailure ? { label: 'Retry', onPress: retry } : undefined;
  return <Banner tone="danger" message={getErrorMessage(error)} action={action} isInset />;
}
