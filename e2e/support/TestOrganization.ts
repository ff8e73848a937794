import { randomUUID } from 'node:crypto';
import { addMember, type ApiMember, createOrganization, type Grant } from '../../dev/api/organizations';
import type { Person } from '../../dev/api/users';
import { DEMO_MEMBERS } from '../../dev/demo/members';
import type { Entity, NewEntity } from '../../src/api/generated/api.schemas';
import { TEST_URLS } from './testBackend';

const DEFAULT_ENTITY: NewEntity = { name: 'Acme Inc.', baseCurrency: 'USD', fiscalStartMonth: 1, country: 'US' };

export function createUniqueEmail(): string {
  return `${randomUUID()}@acme.example`;
}

/** Returns a new address under the name of the demo's member with that role. */
function createPerson(role: string): Person {
  const name = DEMO_MEMBERS.find(member => member.role === role)?.name ?? 'Alex Morgan';
  return { name, email: createUniqueEmail() };
}

/** "Acme Group", made through the API for one test, with an Admin and the USD entity "Acme Inc.". */
export class TestOrganization {
  private constructor(readonly admin: ApiMember, readonly entity: Entity) {}

  static async create(): Promise<TestOrganization> {
    const admin = await createOrganization(TEST_URLS, 'Acme Group', createPerson('admin'));
    return new TestOrganization(admin, await admin.api.post<Entity, NewEntity>('/entities', DEFAULT_ENTITY));
  }

  addEntity(entity: Partial<NewEntity> & Pick<NewEntity, 'name'>): Promise<Entity> {
    return this.admin.api.post<Entity, NewEntity>('/entities', { ...DEFAULT_ENTITY, ...entity });
  }

  addMember(role: Grant['role'], options: Omit<Grant, 'role'> & { name?: string } = {}): Promise<ApiMember> {
    const person = createPerson(role);
    const { name = person.name, ...grant } = options;
    return addMember(TEST_URLS, this.admin, { ...person, name }, { role, ...grant });
  }
}
