import type { AreaRoutes } from '../../navigation/types';

export type CurrencyParams = {
  Currencies: undefined;
  CurrencyPair: { base: string; quote: string; from?: string; to?: string };
};

export const currencyRoutes: AreaRoutes<CurrencyParams> = {
  Currencies: {
    path: 'books/currencies',
    title: 'Currencies',
    permissions: ['currencies.view'],
    load: () => import('./CurrenciesScreen'),
  },
  CurrencyPair: {
    path: 'books/currencies/:base/:quote',
    title: 'Exchange rates',
    permissions: ['currencies.view'],
    parent: 'Currencies',
    hidesTabBar: true,
    load: () => import('./CurrencyPairScreen'),
  },
};
