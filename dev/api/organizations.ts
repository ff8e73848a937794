import type {
  Invitation,
  NewInvitation,
  NewOrganization,
  Organization,
  Profile,
} from '../../src/api/generated/api.schemas';
import type { BackendUrls } from '../stack/backend';
import { ApiClient } from './ApiClient';
import { type ApiUser, type Person, signInUser } from './users';

export interface ApiMember extends ApiUser {
  organizationId: string;
  /** Its paths are relative to `/orgs/{orgId}`. */
  api: ApiClient;
}

export type Grant = Omit<NewInvitation, 'email'>;

function createMember({ apiUrl }: BackendUrls, user: ApiUser, organizationId: string): ApiMember {
  return { ...user, organizationId, api: new ApiClient(`${apiUrl}/orgs/${organizationId}`, user.accessToken) };
}

/** Creates an organization with no entities, and returns `owner` as its Admin. */
export async function createOrganization(urls: BackendUrls, name: string, owner: Person): Promise<ApiMember> {
  const user = await signInUser(urls, owner);
  const userApi = new ApiClient(urls.apiUrl, user.accessToken);
  const organization = await userApi.post<Organization, NewOrganization>('/orgs', { name });
  return createMember(urls, user, organization.id);
}

/** Signs `person` in to their first organization. */
export async function signInMember(urls: BackendUrls, person: Person): Promise<ApiMember> {
  const user = await signInUser(urls, person);
  const profile = await new ApiClient(urls.apiUrl, user.accessToken).get<Profile>('/me');
  return createMember(urls, user, profile.memberships[0].orgId);
}

/** Invites `person` and accepts for them. A grant without `entityIds` covers all entities. */
export async function addMember(urls: BackendUrls, admin: ApiMember, person: Person, grant: Grant): Promise<ApiMember> {
  const user = await signInUser(urls, person);
  const invitation = await admin.api.post<Invitation, NewInvitation>('/invitations', {
    email: person.email,
    hasAllEntities: !grant.entityIds,
    ...grant,
  });
  await new ApiClient(urls.apiUrl, user.accessToken).post(`/invitations/${invitation.id}/accept`);
  return createMember(urls, user, admin.organizationId);
}
