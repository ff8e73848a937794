import { v4 as createUuid } from 'uuid';
import type {
  Entity,
  EntityChanges,
  EntityPage,
  NewEntity,
  NewOrganization,
  Organization,
  OrganizationChanges,
  Profile,
  ProfileChanges,
} from '../../../src/api/generated/api.schemas';
import { createMembership } from '../fixtures';
import { findRecord, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

/** Serves and changes `profile`, which holds the user's organizations and their entities. */
export function registerOrganizationHandlers(server: InMemoryServer, profile: Profile): void {
  const findMembership = (orgId: string) => findRecord(profile.memberships, item => item.orgId === orgId);

  server.on('GET /me', (): Profile => profile);
  server.on<ProfileChanges>('PATCH /me', ({ body }): Profile => Object.assign(profile, body));

  function getOrganization(id: string): Organization {
    const name = findMembership(id).organizationName;
    return { id, name, ownerId: profile.id, fiscalStartMonth: 1, createdAt: new Date().toISOString(), version: 1 };
  }

  server.on<NewOrganization>('POST /orgs', ({ body }): Organization => {
    const id = createUuid();
    profile.memberships.push(createMembership({ orgId: id, organizationName: body.name, entities: [] }));
    return getOrganization(id);
  });

  server.on('GET /orgs/:orgId', ({ params }) => getOrganization(params.orgId));
  server.on<OrganizationChanges>('PATCH /orgs/:orgId', ({ params, body }): Organization => {
    findMembership(params.orgId).organizationName = body.name;
    return getOrganization(params.orgId);
  });

  server.on(
    'GET /orgs/:orgId/entities',
    (request): EntityPage => getPage(findMembership(request.params.orgId).entities, request),
  );

  server.on<NewEntity>('POST /orgs/:orgId/entities', ({ params, body }): Entity => {
    const entity = { ...body, id: createUuid(), timeZone: body.timeZone ?? 'UTC', version: 1 };
    findMembership(params.orgId).entities.push(entity);
    return entity;
  });

  server.on<EntityChanges>('PATCH /orgs/:orgId/entities/:id', ({ params, body }): Entity => {
    const membership = findMembership(params.orgId);
    const before = findRecord(membership.entities, ({ id }) => id === params.id);
    const entity = Object.assign({}, before, body, { version: before.version + 1 });
    membership.entities = membership.entities.map(item => (item === before ? entity : item));
    return entity;
  });

  server.on('POST /invitations/:id/accept', ({ params }) => {
    const { orgId, organizationName, role } = findRecord(profile.invitations, ({ id }) => id === params.id);
    const membership = createMembership({ orgId, organizationName, role, isOwner: false });
    profile.invitations = profile.invitations.filter(({ id }) => id !== params.id);
    profile.memberships.push(membership);
    return membership;
  });
}
