import { findVendor } from './findVendor';

describe('findVendor', () => {
  it.each([
    ['takes the first row that reads as a name', ['Juniper Cafe', 'Fresh every day'], 'Juniper Cafe'],
    ['prefers a row with a legal form', ['Frisch und gut', 'Bäckerei Vogel GmbH'], 'Bäckerei Vogel GmbH'],
    ['joins a legal form that wrapped', ['NORTHGATE HARDWARE', 'LIMITED'], 'NORTHGATE HARDWARE LIMITED'],
    ['skips the fragments of a logo', ['~ ae', '| i,', 'JUNIPER CAFE'], 'JUNIPER CAFE'],
    ['skips a document title', ['SALES RECEIPT', 'Juniper Cafe'], 'Juniper Cafe'],
    ['skips an address', ['12 Mill Road', 'Juniper Cafe'], 'Juniper Cafe'],
    ['removes a greeting', ['Welcome to Juniper Cafe!'], 'Juniper Cafe'],
    ['removes a store number', ['FUELWAY #0421'], 'FUELWAY'],
    ['is blank when no row reads as a name', ['0042', 'Total 4.00'], null],
  ])('%s', (_rule, rows, expected) => {
    expect(findVendor(rows)).toBe(expected);
  });
});
