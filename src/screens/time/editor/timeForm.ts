import Big from 'big.js';
import { z } from 'zod';
import type { TimeJobOption, TimeRateRule } from '../../../api/generated/api.schemas';
import { createDateSchema, createOptionSchema, findAmountError, noteSchema, type Option } from '../../../components';
import { localizeSeparators } from '../../../utils/displayFormats';
import { isDecimal } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

const MIN_HOURS = '0.01';
const MAX_DAILY_HOURS = 24;

export interface JobOption extends Option {
  entityId: string;
}

/** Gives the rate rule that applies to time on a job of the entity. */
export type RateRuleLookup = (entityId: string | undefined) => TimeRateRule | undefined;

const hoursSchema = z
  .string()
  .refine(hours => isDecimal(hours) && Big(hours).gte(MIN_HOURS), {
    error: () => `Enter hours like ${localizeSeparators('7.5')}.`,
  })
  .refine(hours => !isDecimal(hours) || Big(hours).lte(MAX_DAILY_HOURS), `A day has at most ${MAX_DAILY_HOURS} hours.`);

const fieldsSchema = z.object({
  job: createOptionSchema<JobOption>('Choose a job.'),
  classId: z.string().nullish(),
  date: createDateSchema(),
  hours: hoursSchema,
  costRate: z.string(),
  billable: z.boolean(),
  note: noteSchema,
});

export type TimeValues = z.input<typeof fieldsSchema>;
export type ValidTimeValues = z.output<typeof fieldsSchema>;

export function createTimeSchema(findRateRule: RateRuleLookup) {
  return fieldsSchema.superRefine(({ job, costRate }, context) => {
    const rule = findRateRule(job.entityId);
    const isMissing = costRate === '' && !rule?.hasCostRate;
    const message = isMissing ? 'Enter what an hour costs.' : findAmountError(costRate, { isOptional: true });
    if (rule?.canSetRate && message) {
      context.addIssue({ code: 'custom', path: ['costRate'], message });
    }
  });
}

/** The rate to send. An unchanged cost rate is left to the server, because the one on the device may be stale. */
export function getSubmittedRate(costRate: string, rule: TimeRateRule | undefined): string | undefined {
  if (!rule?.canSetRate || costRate === '') {
    return undefined;
  }
  return rule.hasCostRate && rule.defaultRate && Big(costRate).eq(rule.defaultRate) ? undefined : costRate;
}

export function toJobOption({ id, entityId, name, code, customerName }: TimeJobOption): JobOption {
  return { value: id, entityId, label: name, description: joinFacts([code, customerName]) || undefined };
}
