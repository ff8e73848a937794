import type { SpendType } from '../../src/api/generated/api.schemas';
import type { BuiltInRole } from './members';

export type SpendOutcome = 'draft' | 'submitted' | 'signedOff' | 'sentBack' | 'rejected' | 'approved' | 'paid';

export interface SpendSample {
  daysAgo: number;
  requester: BuiltInRole;
  type: SpendType;
  description: string;
  vendorName?: string;
  accountCode: string;
  /** In the entity's currency, or miles or kilometers for mileage. */
  amount: string;
  outcome: SpendOutcome;
  isMileage?: boolean;
  /** The budget of its account and month is set so that this request nearly uses it up. */
  isNearBudget?: boolean;
  /** Charges the entity's latest job. */
  isForJob?: boolean;
  /** The total printed on the receipt when it differs from `amount`, or null for no receipt. */
  receiptTotal?: string | null;
  comment?: string;
}

const TRAINING = '6040';
const REPAIRS = '6130';
const TRAVEL = '6310';
const MEALS = '6320';
const MILEAGE = '6330';
const SOFTWARE = '6410';
const SUPPLIES = '6420';

/** The first entity's everyday requests. */
// prettier-ignore
const ROUTINE_SAMPLES: SpendSample[] = [
  { daysAgo: 82, requester: 'employee', type: 'reimbursement', description: 'Hotel for the site survey', vendorName: 'Harborview Inn', accountCode: TRAVEL, amount: '412.60', outcome: 'paid', isForJob: true },
  { daysAgo: 66, requester: 'staff', type: 'expense', description: 'Label printer and labels', vendorName: 'Paper & Pin', accountCode: SUPPLIES, amount: '189.95', outcome: 'approved' },
  { daysAgo: 48, requester: 'employee', type: 'reimbursement', description: 'Site visits', accountCode: MILEAGE, amount: '214', outcome: 'paid', isMileage: true, isForJob: true },
  { daysAgo: 33, requester: 'accountant', type: 'expense', description: 'Year-end reporting course', vendorName: 'Calder Institute', accountCode: TRAINING, amount: '640.00', outcome: 'approved' },
  { daysAgo: 12, requester: 'employee', type: 'reimbursement', description: 'Taxi to the handover', vendorName: 'City Cabs', accountCode: TRAVEL, amount: '58.40', outcome: 'approved', isForJob: true },
  { daysAgo: 4, requester: 'employee', type: 'reimbursement', description: 'Train to the customer', vendorName: 'Coastal Rail', accountCode: TRAVEL, amount: '184.20', outcome: 'submitted' },
];

/** The first entity also has one request for each flag and outcome. */
// prettier-ignore
const FEATURED_SAMPLES: SpendSample[] = [
  { daysAgo: 27, requester: 'employee', type: 'reimbursement', description: 'Noise-canceling headphones', vendorName: 'Volt Electronics', accountCode: SUPPLIES, amount: '349.00', outcome: 'rejected', comment: 'Personal equipment is not covered.' },
  { daysAgo: 18, requester: 'staff', type: 'purchase', description: 'Lift rental for the spring installs', vendorName: 'Harbor Freightways', accountCode: REPAIRS, amount: '1850.00', outcome: 'approved', isForJob: true },
  { daysAgo: 9, requester: 'staff', type: 'expense', description: 'Streaming subscription', vendorName: 'Reel Media', accountCode: SOFTWARE, amount: '22.99', outcome: 'rejected', comment: 'This is a personal subscription.' },
  { daysAgo: 8, requester: 'staff', type: 'expense', description: 'Tolls on the delivery run', vendorName: 'State Turnpike', accountCode: TRAVEL, amount: '37.50', outcome: 'approved', receiptTotal: null },
  { daysAgo: 6, requester: 'employee', type: 'expense', description: 'Team lunch', vendorName: 'Green Fork', accountCode: MEALS, amount: '142.75', outcome: 'sentBack', receiptTotal: null, comment: 'Please add the receipt and who attended.' },
  { daysAgo: 5, requester: 'staff', type: 'purchase', description: 'Lighting design licenses', vendorName: 'Cirrus Software', accountCode: SOFTWARE, amount: '5400.00', outcome: 'signedOff', comment: 'Needed for the campus bid.' },
  { daysAgo: 4, requester: 'staff', type: 'reimbursement', description: 'Train to the customer', vendorName: 'Coastal Rail', accountCode: TRAVEL, amount: '184.20', outcome: 'submitted' },
  { daysAgo: 3, requester: 'approver', type: 'reimbursement', description: 'Flight to the supplier audit', vendorName: 'Skyline Air', accountCode: TRAVEL, amount: '486.30', outcome: 'submitted' },
  { daysAgo: 2, requester: 'employee', type: 'purchase', description: 'Survey equipment', vendorName: 'Meridian Instruments', accountCode: REPAIRS, amount: '2480.00', outcome: 'submitted', isNearBudget: true, isForJob: true },
  { daysAgo: 1, requester: 'staff', type: 'expense', description: 'Toner', vendorName: 'Paper & Pin', accountCode: SUPPLIES, amount: '96.00', outcome: 'submitted', receiptTotal: '69.00' },
  { daysAgo: 0, requester: 'employee', type: 'expense', description: 'Client dinner', vendorName: 'Osteria Nove', accountCode: MEALS, amount: '300.00', outcome: 'submitted' },
  { daysAgo: 0, requester: 'employee', type: 'reimbursement', description: 'Parking at the site', vendorName: 'Metro Parking', accountCode: TRAVEL, amount: '24.00', outcome: 'draft' },
  { daysAgo: 0, requester: 'admin', type: 'expense', description: 'Board meeting binders', vendorName: 'Paper & Pin', accountCode: SUPPLIES, amount: '46.50', outcome: 'draft' },
];

/** The requests of the second and third entities. */
// prettier-ignore
const SUBSIDIARY_SAMPLES: SpendSample[][] = [
  [
    { daysAgo: 71, requester: 'staff', type: 'reimbursement', description: 'Trade fair hotel', vendorName: 'Hotel Am Fleet', accountCode: TRAVEL, amount: '358.00', outcome: 'paid' },
    { daysAgo: 52, requester: 'employee', type: 'reimbursement', description: 'Drive to the test center', accountCode: MILEAGE, amount: '320', outcome: 'paid', isMileage: true, isForJob: true },
    { daysAgo: 21, requester: 'staff', type: 'expense', description: 'Packing materials', vendorName: 'Nordpack', accountCode: SUPPLIES, amount: '127.40', outcome: 'approved' },
    { daysAgo: 3, requester: 'employee', type: 'reimbursement', description: 'Train to Hamburg', vendorName: 'Hanse Bahn', accountCode: TRAVEL, amount: '139.80', outcome: 'submitted', isForJob: true },
  ],
  [
    { daysAgo: 59, requester: 'employee', type: 'reimbursement', description: 'Safety certificate renewal', vendorName: 'Pennine Training', accountCode: TRAINING, amount: '215.00', outcome: 'paid' },
    { daysAgo: 15, requester: 'staff', type: 'reimbursement', description: 'Lunch with the architect', vendorName: 'The Corn Exchange', accountCode: MEALS, amount: '67.25', outcome: 'approved' },
    { daysAgo: 1, requester: 'staff', type: 'purchase', description: 'Van racking', vendorName: 'Aire Vehicle Fittings', accountCode: REPAIRS, amount: '890.00', outcome: 'submitted' },
  ],
];

export function listSpendSamples(entityIndex: number): SpendSample[] {
  return entityIndex === 0 ? [...ROUTINE_SAMPLES, ...FEATURED_SAMPLES] : SUBSIDIARY_SAMPLES[entityIndex - 1];
}
