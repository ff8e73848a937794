import { subDays } from 'date-fns';
import type {
  AssetBillLineList,
  DepreciationInput,
  DepreciationRun,
  DisposalInput,
  Document,
  DocumentInput,
  FixedAsset,
  NewFixedAsset,
  Party,
} from '../../../src/api/generated/api.schemas';
import { formatApiDate, getDateInMonth, listDemoMonths } from '../calendar';
import { type DemoContext, type DemoEntity, forEachEntity } from '../context';
import { OPEN_MONTH_COUNT } from './periods';

const BANK = '1010';
const EQUIPMENT = '1500';
const FURNITURE = '1510';
const VEHICLES = '1520';
const SALE_MONTH_INDEX = 14;

interface AssetSample extends Pick<NewFixedAsset, 'name' | 'code' | 'lifeMonths' | 'method'> {
  accountCode: string;
  /** The demo month in which it was bought. Amounts are the parent's. */
  monthIndex: number;
  cost: number;
  salvage?: number;
  proceeds?: number;
}

// prettier-ignore
const ASSET_SAMPLES: AssetSample[] = [
  { name: 'Office furniture', accountCode: FURNITURE, monthIndex: 0, cost: 14_800, lifeMonths: 84, method: 'straight' },
  { name: 'Installation van', code: 'VAN-01', accountCode: VEHICLES, monthIndex: 0, cost: 38_500, salvage: 6_000, lifeMonths: 60, method: 'straight' },
  { name: 'Site tablets', accountCode: EQUIPMENT, monthIndex: 1, cost: 3_600, lifeMonths: 12, method: 'straight' },
  { name: 'Used pickup', code: 'VAN-02', accountCode: VEHICLES, monthIndex: 2, cost: 12_400, lifeMonths: 36, method: 'straight', proceeds: 7_500 },
  { name: 'Scissor lift', code: 'LIFT-01', accountCode: EQUIPMENT, monthIndex: 4, cost: 21_900, salvage: 2_000, lifeMonths: 60, method: 'declining' },
  { name: 'Engineering laptops', accountCode: EQUIPMENT, monthIndex: 8, cost: 9_750, lifeMonths: 36, method: 'declining' },
  { name: 'Warehouse racking', accountCode: FURNITURE, monthIndex: 12, cost: 8_300, lifeMonths: 120, method: 'straight' },
];

function scaleAmount(entity: DemoEntity, amount = 0): string {
  return String(Math.round((amount * entity.profile.scale) / 10) * 10);
}

async function loadAsset({ members, today }: DemoContext, entity: DemoEntity, sample: AssetSample): Promise<void> {
  const { accountCode, monthIndex, proceeds, ...fields } = sample;
  const months = listDemoMonths(today);
  const { id } = await members.accountant.api.post<FixedAsset, NewFixedAsset>('/fixed-assets', {
    ...fields,
    entityId: entity.id,
    cost: scaleAmount(entity, sample.cost),
    salvage: scaleAmount(entity, sample.salvage),
    inServiceDate: getDateInMonth(months[monthIndex], 12),
    assetAccountId: entity.accounts.get(accountCode),
    paymentAccountId: entity.accounts.get(BANK),
  });
  if (proceeds) {
    await members.accountant.api.post<FixedAsset, DisposalInput>(`/fixed-assets/${id}/dispose`, {
      date: getDateInMonth(months[SALE_MONTH_INDEX], 18),
      proceeds: scaleAmount(entity, proceeds),
      proceedsAccountId: entity.accounts.get(BANK),
    });
  }
}

async function loadBilledAsset({ members, today }: DemoContext, entity: DemoEntity): Promise<void> {
  const { api } = members.accountant;
  const vendor = await api.post<Party>('/parties', { entityId: entity.id, kind: 'vendor', name: 'Lumen Test Systems' });
  const [name, cost, date] = ['Photometric test bench', scaleAmount(entity, 6_400), formatApiDate(subDays(today, 9))];
  const bill = await api.post<Document, DocumentInput>('/bills', {
    entityId: entity.id,
    partyId: vendor.id,
    date,
    lines: [{ description: name, qty: '1', unitPrice: cost, accountId: entity.accounts.get(EQUIPMENT) }],
  });
  await api.post(`/bills/${bill.id}/post`, {});
  const { items } = await api.get<AssetBillLineList>('/fixed-asset-bill-lines', { billId: bill.id });
  await api.post<FixedAsset, NewFixedAsset>('/fixed-assets', {
    entityId: entity.id,
    name,
    cost,
    inServiceDate: date,
    lifeMonths: 48,
    method: 'straight',
    billLineId: items[0].id,
  });
}

/** Depreciation is posted for the months that the demo closes, so last month's is still due. */
export const loadFixedAssets = forEachEntity(async (context, entity) => {
  for (const sample of ASSET_SAMPLES) {
    await loadAsset(context, entity, sample);
  }
  await loadBilledAsset(context, entity);
  for (const { period } of listDemoMonths(context.today).slice(0, -OPEN_MONTH_COUNT)) {
    const input: DepreciationInput = { entityId: entity.id, month: period };
    await context.members.accountant.api.post<DepreciationRun>('/depreciation-runs', input);
  }
});
