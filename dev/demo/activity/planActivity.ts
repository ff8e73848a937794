import { formatApiDate, listDemoMonths } from '../calendar';
import type { EntityProfile } from '../catalog';
import type { Random } from '../random';
import { planOverhead } from './overhead';
import type { PlannedEntry } from './plannedEntry';
import { planSales } from './sales';
import { planOpening, planTreasury } from './treasury';

/** Plans one entity's journal entries up to `today`, oldest first. */
export function planActivity(profile: EntityProfile, today: Date, random: Random): PlannedEntry[] {
  const entries: PlannedEntry[] = [];
  let previousEntries: PlannedEntry[] = [];
  for (const month of listDemoMonths(today)) {
    const plan = { profile, month, random };
    const treasuryEntries = month.index === 0 ? [planOpening(plan)] : planTreasury(plan, previousEntries);
    const tradingEntries = [...planSales(plan), ...planOverhead(plan)];
    entries.push(...treasuryEntries, ...tradingEntries);
    previousEntries = tradingEntries;
  }
  return entries
    .filter(entry => entry.date <= formatApiDate(today))
    .sort((first, second) => first.date.localeCompare(second.date));
}
