import type { AccountName } from './activity/plannedEntry';
import type { ClassCode, EntityProfile, VENDORS } from './catalog';

// Every sample is due 30 days after its date, so `ageDays` above 30, 60, 90 and 120 fill the overdue aging buckets.
// Amounts are the parent company's, and small beside the monthly journals so that the trends keep their shape.

export interface DocumentSample {
  ageDays: number;
  description: string;
  amount: number;
  account: AccountName;
  classCode?: ClassCode;
  /** Puts the line on the entity's latest job. An invoice then goes to that job's customer. */
  isJobWork?: boolean;
  /** Absent for a posted document with nothing settled. */
  outcome?: 'draft' | 'void' | 'paid' | 'partlyPaid' | 'credited';
  /** Starts a schedule that copies the document every month. */
  isRecurring?: boolean;
  /** The subsidiaries get only the samples with this flag. */
  isInEveryEntity?: boolean;
  foreign?: { currency: string; bookedRate: string; paidRate: string };
}

export interface InvoiceSample extends DocumentSample {
  /** Into the entity's current customers, wrapping around. */
  customerIndex: number;
}

export interface BillSample extends DocumentSample {
  vendorCode: (typeof VENDORS)[number]['code'];
  reference: string;
}

export const TAX_CODE_SAMPLES: Record<
  EntityProfile['baseCurrency'],
  { name: string; percent: string; isRecoverable: boolean }[]
> = {
  USD: [
    { name: 'Sales tax', percent: '6.25', isRecoverable: false },
    { name: 'Exempt', percent: '0', isRecoverable: false },
  ],
  EUR: [
    { name: 'Standard VAT', percent: '19', isRecoverable: true },
    { name: 'Reduced VAT', percent: '7', isRecoverable: true },
  ],
  GBP: [
    { name: 'Standard VAT', percent: '20', isRecoverable: true },
    { name: 'Zero rate', percent: '0', isRecoverable: true },
  ],
};

const REPAIR = { account: 'serviceRevenue', classCode: 'MNT' } as const;
const INSTALLATION = { account: 'serviceRevenue', classCode: 'INS' } as const;
const EQUIPMENT = { account: 'productSales', classCode: 'EQP' } as const;
const EUROS = { currency: 'EUR', bookedRate: '1.1325', paidRate: '1.1540' };

// prettier-ignore
export const INVOICE_SAMPLES: InvoiceSample[] = [
  { ...REPAIR, ageDays: 126, customerIndex: 4, description: 'Charger repairs, north depot', amount: 3_480, isInEveryEntity: true },
  { ...INSTALLATION, ageDays: 112, customerIndex: 0, description: 'Sensor commissioning, day clinic', amount: 6_900, outcome: 'paid', isInEveryEntity: true },
  { ...EQUIPMENT, ageDays: 101, customerIndex: 3, description: 'Replacement drivers', amount: 5_260, outcome: 'partlyPaid' },
  { ...INSTALLATION, ageDays: 84, customerIndex: 1, description: 'Lighting design, Lisbon property', amount: 8_500, outcome: 'paid', foreign: EUROS },
  { ...REPAIR, ageDays: 77, customerIndex: 2, description: 'Emergency lighting inspection', amount: 4_750, isInEveryEntity: true },
  { ...EQUIPMENT, ageDays: 68, customerIndex: 4, description: 'Charging cables and mounts', amount: 2_940 },
  { ...INSTALLATION, ageDays: 57, customerIndex: 0, description: 'Change order: corridor lighting', amount: 9_600, isJobWork: true, outcome: 'paid' },
  { ...EQUIPMENT, ageDays: 48, customerIndex: 1, description: 'Dimmer modules', amount: 6_320, outcome: 'credited', isInEveryEntity: true },
  { ...REPAIR, ageDays: 41, customerIndex: 3, description: 'Weekend call-out', amount: 1_850, outcome: 'void' },
  { ...REPAIR, ageDays: 36, customerIndex: 0, description: 'Annual controls audit', amount: 7_400, outcome: 'partlyPaid', isInEveryEntity: true },
  { ...INSTALLATION, ageDays: 27, customerIndex: 0, description: 'Change order: outdoor lighting', amount: 12_800, isJobWork: true, isInEveryEntity: true },
  { ...EQUIPMENT, ageDays: 20, customerIndex: 2, description: 'Spare luminaires', amount: 5_830 },
  { ...REPAIR, ageDays: 15, customerIndex: 5, description: 'Gateway monitoring and updates', amount: 2_650, isRecurring: true, outcome: 'paid' },
  { ...INSTALLATION, ageDays: 5, customerIndex: 1, description: 'Ballroom scene programming', amount: 6_150, isInEveryEntity: true },
  { ...REPAIR, ageDays: 1, customerIndex: 0, description: 'Parking garage survey', amount: 3_200, outcome: 'draft' },
];

const JOB_COST = { classCode: 'INS', isJobWork: true } as const;

// prettier-ignore
export const BILL_SAMPLES: BillSample[] = [
  { ageDays: 123, vendorCode: 'V-HAR', reference: 'HF-20418', description: 'Storage charges, in dispute', amount: 1_640, account: 'freight', classCode: 'EQP' },
  { ageDays: 108, vendorCode: 'V-MER', reference: 'MI-7731', description: 'Meter calibration', amount: 4_380, account: 'subcontractors', classCode: 'MNT', outcome: 'paid', isInEveryEntity: true },
  { ageDays: 96, vendorCode: 'V-LUM', reference: 'LF-55102', description: 'Driver boards', amount: 5_900, account: 'costOfGoodsSold', classCode: 'EQP', outcome: 'partlyPaid' },
  { ageDays: 72, vendorCode: 'V-ASH', reference: 'AR-1186', description: 'Contract review', amount: 3_750, account: 'professionalFees', isInEveryEntity: true },
  { ...JOB_COST, ageDays: 55, vendorCode: 'V-LUM', reference: 'LF-55870', description: 'Corridor fittings', amount: 7_240, account: 'jobMaterials', outcome: 'paid' },
  { ageDays: 39, vendorCode: 'V-MER', reference: 'MI-8094', description: 'Dimmer modules', amount: 6_480, account: 'costOfGoodsSold', classCode: 'EQP', outcome: 'credited', isInEveryEntity: true },
  { ...JOB_COST, ageDays: 25, vendorCode: 'V-LUM', reference: 'LF-56311', description: 'Poles and bollards', amount: 8_920, account: 'jobMaterials', isInEveryEntity: true },
  { ageDays: 17, vendorCode: 'V-BEA', reference: 'BM-0342', description: 'Trade show booth', amount: 4_200, account: 'marketing' },
  { ageDays: 6, vendorCode: 'V-HAR', reference: 'HF-21907', description: 'Express deliveries', amount: 2_760, isRecurring: true, account: 'freight', classCode: 'EQP', isInEveryEntity: true },
  { ageDays: 2, vendorCode: 'V-CIR', reference: 'CS-99214', description: 'Additional design licenses', amount: 1_980, account: 'software', outcome: 'draft' },
];
