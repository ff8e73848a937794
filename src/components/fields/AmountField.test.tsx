import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { setDisplayFormats } from '../../utils/displayFormats';
import { AmountField } from './AmountField';

it.each([
  [{ currency: 'USD' }, 'decimal-pad'],
  [{ currency: 'KWD' }, 'numbers-and-punctuation'],
  [{ maxDecimals: 3 }, 'numbers-and-punctuation'],
])('with %j opens the iOS keyboard %s', (props, expected) => {
  renderComponent(<AmountField label="Rate" value="" onChange={jest.fn()} {...props} />);
  expect(screen.getByLabelText('Rate')).toHaveProp('keyboardType', expected);
});

describe('with changed formats', () => {
  afterEach(() => act(() => setDisplayFormats(null)));

  it('shows its value in the new format', () => {
    renderComponent(<AmountField label="Price" value="1234.5" onChange={jest.fn()} />);
    act(() => setDisplayFormats({ numberFormat: 'point_comma' }));
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.234,50');
  });
});
