import { getPeriodPresets } from './periods';

it.each([
  ['This quarter', '2026-02-01', '2026-04-30'],
  ['Last quarter', '2025-11-01', '2026-01-31'],
  ['Year to date', '2025-05-01', '2026-03-31'],
  ['This fiscal year', '2025-05-01', '2026-04-30'],
  ['Last fiscal year', '2024-05-01', '2025-04-30'],
])('"%s" follows a fiscal year that starts in May', (label, from, to) => {
  expect(getPeriodPresets(5, '2026-03-31')).toContainEqual({ label, from, to });
});

it('ends last month on a leap day', () => {
  expect(getPeriodPresets(1, '2028-03-31')).toContainEqual({
    label: 'Last month',
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
