import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { AmountField } from './AmountField';

it.each([
  [{ currency: 'USD' }, 'decimal-pad'],
  [{ currency: 'KWD' }, 'numbers-and-punctuation'],
  [{ maxDecimals: 3 }, 'numbers-and-punctuation'],
])('with %j opens the iOS keyboard %s', (props, expected) => {
  renderComponent(<AmountField label="Rate" value="" onChange={jest.fn()} {...props} />);
  expect(screen.getByLabelText('Rate')).toHaveProp('keyboardType', expected);
});
