import type { AreaRoutes } from '../../navigation/types';

export type Form1099Params = {
  Form1099: { year?: string } | undefined;
};

export const form1099Routes: AreaRoutes<Form1099Params> = {
  Form1099: {
    path: 'purchases/1099',
    title: '1099 readiness',
    permissions: ['bills.view'],
    load: () => import('./Form1099Screen'),
  },
};
