import type { DemoEntity } from './context';

const STREETS = ['Harbor', 'Linden', 'Foundry', 'Market', 'Orchard', 'Station', 'Willow'];

/** An invented address and phone number in the entity's country, always the same for one `code`. */
export function getContactDetails({ country }: DemoEntity, code: string) {
  const seed = [...code].reduce((sum, character) => sum * 7 + character.charCodeAt(0), 0);
  const [street, number] = [STREETS[seed % STREETS.length], 10 + (seed % 90)];
  switch (country) {
    case 'DE':
      return { address: `${street}weg ${number}\n20457 Hamburg`, phone: `+49 40 66969 0${number}` };
    case 'GB':
      return { address: `${number} ${street} Road\nLeeds LS1 4AP`, phone: `+44 113 496 00${number}` };
    default:
      return { address: `${number}0 ${street} Street\nPortland, OR 97205`, phone: `+1 503 555 01${number}` };
  }
}
