import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getCountryForTimezone,
  getTimezone,
} from 'countries-and-timezones';
import countryCurrencies from 'country-to-currency';
import { z } from 'zod';
import type { Entity, NewEntity } from '../../api/generated/api.schemas';
import { createNameSchema, type Option } from '../../components';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { compareText } from '../../utils/text';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { describeFiscalYear, getMonthName } from './fiscalYear';

/** For a country with several time zones, the one where most of its businesses are. */
const MAIN_TIME_ZONES: Record<string, string | undefined> = {
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CL: 'America/Santiago',
  CN: 'Asia/Shanghai',
  DE: 'Europe/Berlin',
  ES: 'Europe/Madrid',
  ID: 'Asia/Jakarta',
  MX: 'America/Mexico_City',
  NZ: 'Pacific/Auckland',
  PT: 'Europe/Lisbon',
  RU: 'Europe/Moscow',
  UA: 'Europe/Kyiv',
  US: 'America/New_York',
};

export const entitySchema = z.object({
  name: createNameSchema("Enter the entity's legal name."),
  country: z.string().min(1, 'Choose a country.'),
  baseCurrency: z.string().min(1, 'Choose a currency.'),
  fiscalStartMonth: z.string(),
  timeZone: z.string().min(1, 'Choose a time zone.'),
});

export type EntityValues = z.output<typeof entitySchema>;

export const COUNTRY_OPTIONS: Option[] = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id, label: name }))
  .sort((first, second) => compareText(first.label, second.label));

export const FISCAL_START_OPTIONS: Option[] = Array.from({ length: 12 }, (_, index) => ({
  value: String(index + 1),
  label: getMonthName(index + 1),
  description: describeFiscalYear(index + 1),
}));

export function getCountryName(code: string): string {
  return getCountry(code)?.name ?? code;
}

/** "New York" for `America/New_York`. */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Lists `selectedTimeZone` first, then the country's time zones, then all others. */
export function getTimeZoneOptions(country: string, selectedTimeZone: string): Option[] {
  const placeTimeZones = Object.keys(getAllTimezones()).filter(name => name.includes('/') && !name.startsWith('Etc/'));
  const names = new Set([selectedTimeZone, ...(getCountry(country)?.timezones ?? []), 'UTC', ...placeTimeZones]);
  return [...names].filter(Boolean).map(name => {
    const offset = `UTC${getTimezone(name)?.utcOffsetStr ?? ''}`;
    const countryName = getCountryForTimezone(name)?.name;
    return {
      value: name,
      label: getTimeZoneLabel(name),
      description: [offset, countryName].filter(Boolean).join(' | '),
    };
  });
}

/** The currency and time zone that an entity in `country` most likely has. */
export function getCountryDefaults(country: string): Pick<EntityValues, 'baseCurrency' | 'timeZone'> {
  const timeZones: string[] = getCountry(country)?.timezones ?? [];
  const deviceTimeZone = getDeviceTimeZone();
  const currency = (countryCurrencies as Record<string, string | undefined>)[country];
  return {
    baseCurrency: CURRENCY_OPTIONS.find(option => option.value === currency)?.value ?? '',
    timeZone: timeZones.includes(deviceTimeZone) ? deviceTimeZone : MAIN_TIME_ZONES[country] ?? timeZones[0] ?? 'UTC',
  };
}

export function getNewEntityValues(name = '', fiscalStartMonth = 1): EntityValues {
  const country = getCountryForTimezone(getDeviceTimeZone())?.id ?? 'US';
  return { name, country, fiscalStartMonth: String(fiscalStartMonth), ...getCountryDefaults(country) };
}

export function getEntityValues({ name, country, baseCurrency, fiscalStartMonth, timeZone }: Entity): EntityValues {
  return { name, country, baseCurrency, fiscalStartMonth: String(fiscalStartMonth), timeZone };
}

export function toNewEntity(values: EntityValues): NewEntity {
  return { ...values, fiscalStartMonth: Number(values.fiscalStartMonth) };
}
