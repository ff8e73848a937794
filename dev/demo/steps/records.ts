import type {
  Account,
  BankAccount,
  NamedRecord as StoredRecord,
  NewBankAccount,
  NewDimensionValue,
  NewJob,
  NewParty,
  Party,
  ProductInput,
} from '../../../src/api/generated/api.schemas';
import type { ApiClient } from '../../api/ApiClient';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { CLASSES, PRODUCTS, VENDORS } from '../catalog';
import { getContactDetails } from '../contactDetails';
import { type DemoEntity, forEachEntity } from '../context';

const PAYMENT_TERM_DAYS = 30;

interface NamedRecord {
  code: string;
  name: string;
}

async function createParty(api: ApiClient, entity: DemoEntity, kind: NewParty['kind'], { code, name }: NamedRecord) {
  const domain = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  const party = await api.post<Party, NewParty>('/parties', {
    entityId: entity.id,
    kind,
    code,
    name,
    email: `accounts@${domain}.example`,
    ...getContactDetails(entity, code),
    paymentTermDays: PAYMENT_TERM_DAYS,
  });
  return party.id;
}

async function createDimensionValue(api: ApiClient, path: string, value: NewDimensionValue | NewJob | ProductInput) {
  return (await api.post<StoredRecord>(path, value)).id;
}

export const readAccounts = forEachEntity(async ({ members }, entity) => {
  const accounts = await members.accountant.api.listAll<Account>('/accounts', { entity: entity.id });
  accounts.forEach(({ code, id }) => entity.accounts.add(code, id));
});

export const loadParties = forEachEntity(async ({ members: { staff } }, entity) => {
  for (const customer of entity.profile.customers) {
    entity.customers.add(customer.code, await createParty(staff.api, entity, 'customer', customer));
  }
  for (const vendor of VENDORS) {
    entity.vendors.add(vendor.code, await createParty(staff.api, entity, 'vendor', vendor));
  }
});

export const loadDimensions = forEachEntity(async ({ members: { admin } }, entity) => {
  const entityId = entity.id;
  for (const { code, name } of CLASSES) {
    entity.classes.add(code, await createDimensionValue(admin.api, '/classes', { entityId, code, name }));
  }
  for (const { code, name, unitPrice, unitCost, reorderPoint } of PRODUCTS) {
    const pricing = { price: String(unitPrice), purchaseCost: String(unitCost), reorderPoint: String(reorderPoint) };
    const product = { ...pricing, entityId, code, name, kind: 'stocked' } as const;
    entity.products.add(code, await createDimensionValue(admin.api, '/products', product));
  }
  for (const { code, name, customerCode } of entity.profile.jobs) {
    const customerId = entity.customers.get(customerCode);
    entity.jobs.add(code, await createDimensionValue(admin.api, '/jobs', { entityId, code, name, customerId }));
  }
});

export const loadBankAccounts = forEachEntity(async ({ members: { accountant } }, entity) => {
  const namesByCode = {
    [ACCOUNT_CODES.operatingAccount]: 'Operating',
    [ACCOUNT_CODES.savingsAccount]: 'Savings',
    [ACCOUNT_CODES.creditCard]: 'Company card',
  };
  for (const [code, name] of Object.entries(namesByCode)) {
    const bankAccount = await accountant.api.post<BankAccount, NewBankAccount>('/bank-accounts', {
      entityId: entity.id,
      name: `${entity.profile.bankName} ${name}`,
      currency: entity.baseCurrency,
      ledgerAccountId: entity.accounts.get(code),
    });
    entity.bankAccounts.add(code, bankAccount.id);
  }
});
