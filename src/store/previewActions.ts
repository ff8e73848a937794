import type { NewAccessPreview } from '../api/generated/api.schemas';
import { endAccessPreview, startAccessPreview } from '../api/generated/members';
import { loadProfile } from './sessionActions';
import { useSessionStore } from './sessionStore';

/** From the next profile on, the app has the previewed access and an empty cache. */
export async function startPreview(orgId: string, subject: NewAccessPreview): Promise<void> {
  const { id } = await startAccessPreview(orgId, subject);
  useSessionStore.setState({ previewId: id });
  await loadProfile();
}

export async function endPreview(orgId: string, previewId: string): Promise<void> {
  useSessionStore.setState({ previewId: null });
  await loadProfile();
  // The Admin has their own access back either way, and the server ends an abandoned preview after an hour.
  await endAccessPreview(orgId, previewId).catch(() => undefined);
}
