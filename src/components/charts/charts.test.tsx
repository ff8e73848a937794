import { screen } from '@testing-library/react-native';
import { BarChart } from '..';
import { renderComponent } from '../../../dev/testing/renderComponent';

it("gives a screen reader each category's exact values", async () => {
  renderComponent(
    <BarChart
      label="Net income by month"
      categories={['Jan']}
      series={[{ label: 'Net income', values: ['-1500.25'] }]}
    />,
  );
  expect(await screen.findByRole('button', { name: 'Jan: Net income −1,500.25' })).toBeOnTheScreen();
});
