// Northgate Group sells, installs and maintains commercial lighting and building controls.
// A code is the same in every entity, so that consolidated reports show its records as one row.

export const CLASSES = [
  { code: 'EQP', name: 'Equipment sales' },
  { code: 'INS', name: 'Installation' },
  { code: 'MNT', name: 'Maintenance' },
] as const;

export const PRODUCTS = [
  { code: 'LP-600', name: 'LED panel 600', unitPrice: 84, unitCost: 47, reorderPoint: 50 },
  { code: 'HB-150', name: 'High-bay luminaire', unitPrice: 265, unitCost: 171, reorderPoint: 12 },
  { code: 'OS-20', name: 'Occupancy sensor', unitPrice: 58, unitCost: 24, reorderPoint: 30 },
  { code: 'GW-4', name: 'Controls gateway', unitPrice: 940, unitCost: 455, reorderPoint: 3 },
  { code: 'EM-3', name: 'Emergency lighting kit', unitPrice: 126, unitCost: 79, reorderPoint: 10 },
  { code: 'EV-22', name: 'EV charger 22 kW', unitPrice: 1_480, unitCost: 1_165, reorderPoint: 2 },
] as const;

export const VENDORS = [
  { code: 'V-MER', name: 'Meridian Instruments' },
  { code: 'V-HAR', name: 'Harbor Freightways' },
  { code: 'V-LUM', name: 'Lumen Forge Components' },
  { code: 'V-KES', name: 'Kestrel Properties' },
  { code: 'V-CIR', name: 'Cirrus Software' },
  { code: 'V-ASH', name: 'Ashby & Rowe' },
  { code: 'V-BEA', name: 'Beacon Media' },
] as const;

export type ClassCode = (typeof CLASSES)[number]['code'];
export type ProductCode = (typeof PRODUCTS)[number]['code'];

export interface CustomerProfile {
  code: string;
  name: string;
  productCodes: ProductCode[];
  /** A typical month's orders at list price, in the entity's currency. */
  monthlyOrders: number;
  discount: number;
  /** Freight as a fraction of the order at list price. */
  freightShare: number;
  /** Monthly maintenance fee, if the customer has a plan. */
  carePlanFee?: number;
  firstMonthIndex?: number;
  lastMonthIndex?: number;
}

export interface JobProfile {
  code: string;
  name: string;
  customerCode: string;
  firstMonthIndex: number;
  monthCount: number;
  contractValue: number;
  /** Total cost as a fraction of `contractValue`; above 1 the job loses money. */
  costShare: number;
}

export interface EntityProfile {
  name: string;
  baseCurrency: 'USD' | 'EUR' | 'GBP';
  country: string;
  timeZone: string;
  fiscalStartMonth: number;
  bankName: string;
  /** Overhead and capital relative to the parent company's. */
  scale: number;
  monthlyGrowth: number;
  customers: CustomerProfile[];
  jobs: JobProfile[];
}
