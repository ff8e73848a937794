import type { CustomReport, NewCustomReport } from '../../../src/api/generated/api.schemas';
import { TEMPLATES } from '../../../src/screens/customReports/templates';
import type { DemoStep } from '../context';

const REPORTS: NewCustomReport[] = [
  { name: 'Board pack P&L', definition: TEMPLATES.management.definition },
  { name: 'Top ten customers', definition: TEMPLATES.customers.definition },
  { name: 'Bank covenant ratios', definition: TEMPLATES.workingCapital.definition },
];

export const loadCustomReports: DemoStep = async ({ members: { admin, accountant } }) => {
  const ids: string[] = [];
  for (const report of REPORTS) {
    const { id } = await accountant.api.post<CustomReport, NewCustomReport>('/custom-reports', {
      ...report,
      isShared: true,
    });
    ids.push(id);
  }
  for (const member of [admin, accountant]) {
    await member.api.post(`/custom-reports/${ids[0]}/pin`, { isPinned: true });
  }
};
