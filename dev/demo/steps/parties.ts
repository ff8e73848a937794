import { addDays, subDays } from 'date-fns';
import type {
  Collections,
  Document,
  DocumentInput,
  NewParty,
  NewPayment,
  NewReminder,
  Party,
  PaymentMethod,
} from '../../../src/api/generated/api.schemas';
import { toIsoDate } from '../../../src/utils/dates';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { type DemoContext, type DemoEntity, type DemoStep, forEachEntity } from '../context';

interface ContractorSample {
  details: Pick<NewParty, 'name' | 'code' | 'email' | 'address' | 'taxId'>;
  service: string;
  payments: { daysAgo: number; amount: string; method: PaymentMethod }[];
}

const CONTRACTOR_ACCOUNT_CODE = '5030';
const PROMISE_DAYS = 9;

// Payments reach a year back, so that both the current and the previous calendar year have some.
const CONTRACTORS: ContractorSample[] = [
  {
    details: {
      name: 'Dana Ortiz',
      code: 'K-ORT',
      email: 'dana@ortizlighting.example',
      address: '8 Pine Road\nSalem, OR 97301',
      taxId: '000-12-3456',
    },
    service: 'Lighting design',
    payments: [
      { daysAgo: 340, amount: '2400.00', method: 'bank_transfer' },
      { daysAgo: 150, amount: '3150.00', method: 'bank_transfer' },
      { daysAgo: 70, amount: '900.00', method: 'card' },
      { daysAgo: 2, amount: '2750.00', method: 'bank_transfer' },
    ],
  },
  {
    details: { name: 'Theo Lindqvist', code: 'K-LIN', email: 'theo@lindqvist.example' },
    service: 'Site survey',
    payments: [
      { daysAgo: 300, amount: '2100.00', method: 'check' },
      { daysAgo: 45, amount: '2200.00', method: 'check' },
    ],
  },
];

async function loadContractor({ members, today }: DemoContext, entity: DemoEntity, sample: ContractorSample) {
  const entityId = entity.id;
  const party = await members.staff.api.post<Party, NewParty>('/parties', {
    ...sample.details,
    entityId,
    kind: 'contractor',
    is1099: true,
    paymentTermDays: 7,
  });
  const { api } = members.accountant;
  const accountId = entity.accounts.get(CONTRACTOR_ACCOUNT_CODE);
  for (const { daysAgo, amount, method } of sample.payments) {
    const bill = await api.post<Document, DocumentInput>('/bills', {
      entityId,
      partyId: party.id,
      date: toIsoDate(subDays(today, daysAgo + 5)),
      lines: [{ description: sample.service, qty: '1', unitPrice: amount, accountId }],
    });
    await api.post(`/bills/${bill.id}/post`, {});
    await api.post<unknown, NewPayment>('/payments', {
      entityId,
      date: toIsoDate(subDays(today, daysAgo)),
      amount,
      currency: entity.baseCurrency,
      method,
      bankAccountId: entity.bankAccounts.get(
        method === 'card' ? ACCOUNT_CODES.creditCard : ACCOUNT_CODES.operatingAccount,
      ),
      allocations: [{ docId: bill.id, amount }],
    });
  }
}

/** Two contractors of the US entity: one ready to file, and one with no tax ID or address. */
export const loadContractors: DemoStep = async context => {
  for (const sample of CONTRACTORS) {
    await loadContractor(context, context.entities[0], sample);
  }
};

/** Chases the most urgent overdue customer, and gets a promise from the next. */
export const loadReminders = forEachEntity(async ({ members: { staff }, today }, entity) => {
  const { customers } = await staff.api.get<Collections>('/collections', { entity: entity.id });
  const reminders: NewReminder[] = [
    { note: 'Left a message with accounts payable. Their approver is away until Monday.' },
    {
      note: 'Spoke to the controller. The invoices are approved and go out in the next payment run.',
      promisedDate: toIsoDate(addDays(today, PROMISE_DAYS)),
    },
  ];
  for (const [index, { partyId }] of customers.slice(0, reminders.length).entries()) {
    await staff.api.post<unknown, NewReminder>(`/parties/${partyId}/reminders`, reminders[index]);
  }
});
