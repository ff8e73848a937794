import type { Entity } from '../../src/api/generated/api.schemas';
import type { ApiMember } from '../api/organizations';
import type { BackendUrls } from '../stack/backend';
import type { EntityProfile } from './catalog';
import type { BuiltInRole } from './members';
import type { Random } from './random';

/** The IDs of one kind of record by code. A step adds what it creates, and later steps look it up. */
export class IdsByCode {
  private readonly ids = new Map<string, string>();

  constructor(private readonly recordKind: string) {}

  add(code: string, id: string): void {
    this.ids.set(code, id);
  }

  get(code: string): string {
    const id = this.ids.get(code);
    if (!id) {
      throw new Error(`The demo has no ${this.recordKind} with code=${code}.`);
    }
    return id;
  }
}

export interface DemoEntity extends Entity {
  profile: EntityProfile;
  /** Each entity has its own sequence, so loading entities in parallel does not change the figures. */
  random: Random;
  accounts: IdsByCode;
  customers: IdsByCode;
  vendors: IdsByCode;
  jobs: IdsByCode;
  products: IdsByCode;
  classes: IdsByCode;
  /** By the code of the ledger account. */
  bankAccounts: IdsByCode;
}

export interface DemoContext {
  urls: BackendUrls;
  today: Date;
  members: Record<BuiltInRole, ApiMember>;
  /** In the order of `ENTITY_PROFILES`: USD, EUR, GBP. */
  entities: DemoEntity[];
}

export type DemoStep = (context: DemoContext) => Promise<unknown>;

/** Makes a step that runs `loadEntity` for all entities at once; the server locks each entity separately. */
export function forEachEntity(loadEntity: (context: DemoContext, entity: DemoEntity) => Promise<unknown>): DemoStep {
  return context => Promise.all(context.entities.map(entity => loadEntity(context, entity)));
}
