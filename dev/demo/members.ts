/** The demo group's logins, one per built-in role. The Admin creates the organization. */
export const DEMO_MEMBERS = [
  { role: 'admin', name: 'Maya Okafor', email: 'maya.okafor@northgate.example' },
  { role: 'accountant', name: 'Daniel Reyes', email: 'daniel.reyes@northgate.example' },
  { role: 'staff', name: 'Priya Nair', email: 'priya.nair@northgate.example' },
  { role: 'approver', name: 'Henrik Lindqvist', email: 'henrik.lindqvist@northgate.example' },
  { role: 'employee', name: 'Sofia Marchetti', email: 'sofia.marchetti@northgate.example' },
  { role: 'viewer', name: 'Graham Whitlock', email: 'graham.whitlock@northgate.example' },
] as const;

export type DemoMember = (typeof DEMO_MEMBERS)[number];
export type BuiltInRole = DemoMember['role'];
