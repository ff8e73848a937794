import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  createAmountSchema,
  createOptionSchema,
  FormAmountField,
  FormPickerField,
  FormScreen,
  FormTextField,
  LineEditor,
  Text,
  useZodForm,
} from '..';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ApiError, type FieldErrors } from '../../api/ApiError';

const schema = z.object({
  memo: z.string(),
  vendor: createOptionSchema('Choose a vendor.'),
  lines: z.array(z.object({ amount: createAmountSchema({ maxDecimals: 2 }) })),
});
const VENDOR = { value: 'vendor-1', label: 'Harbor Freightways' };
const AMOUNT_COLUMN_WIDTH = 116;
const vendorSource = { queryKey: ['vendors'], searchOptions: async () => [VENDOR] };

interface BillFormProps {
  onSubmit?: (values: z.output<typeof schema>) => unknown;
  onRenderLine?: (index: number) => void;
}

function BillForm({ onSubmit = () => {}, onRenderLine }: BillFormProps) {
  const form = useZodForm(schema, { memo: '', vendor: VENDOR, lines: [{ amount: '10' }, { amount: '20' }] });
  const renderAmount = (index: number) => (
    <Profiler id="line" onRender={() => onRenderLine?.(index)}>
      <FormAmountField control={form.control} name={`lines.${index}.amount`} label="Amount" />
    </Profiler>
  );
  return (
    <FormScreen title="New bill" form={form} submitActions={[{ label: 'Save', onSubmit }]}>
      <FormTextField control={form.control} name="memo" label="Memo" />
      <FormPickerField control={form.control} name="vendor" label="Vendor" source={vendorSource} />
      <LineEditor
        form={form}
        name="lines"
        createLine={() => ({ amount: '' })}
        describeLine={line => ({ title: `Line of ${line.amount}` })}
        columns={[{ key: 'amount', title: 'Amount', align: 'right', width: AMOUNT_COLUMN_WIDTH, render: renderAmount }]}
      />
    </FormScreen>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getAmountColumnWidth(): number {
  let element = screen.getByText('Amount');
  while (StyleSheet.flatten(element.props.style)?.width === undefined && element.parent) {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).width;
}

function createRefusal(fieldErrors: FieldErrors) {
  return () => Promise.reject(new ApiError({ status: 422, code: 'validation', message: 'Not saved.', fieldErrors }));
}

describe('submission', () => {
  it('submits a typed amount as a plain decimal string', async () => {
    const onSubmit = jest.fn();
    renderComponent(<BillForm onSubmit={onSubmit} />, { isWide: true });
    fireEvent.changeText(screen.getByLabelText('Amount, line 1'), '1,234.50');
    pressButton('Save');
    await waitFor(() =>
      expect(onSubmit).toHaveBeenCalledWith({
        memo: '',
        vendor: VENDOR,
        lines: [{ amount: '1234.5' }, { amount: '20' }],
      }),
    );
  });

  it('rejects extra decimals rather than rounding them', async () => {
    renderComponent(<BillForm />, { isWide: true });
    fireEvent.changeText(screen.getByLabelText('Amount, line 1'), '1.239');
    pressButton('Save');
    expect(await screen.findByText('Use at most 2 decimals.')).toBeOnTheScreen();
  });

  it('sends one request for a double press', async () => {
    const onSubmit = jest.fn(createRefusal({}));
    renderComponent(<BillForm onSubmit={onSubmit} />);
    pressButton('Save');
    pressButton('Save');
    await screen.findByText('Not saved.');
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('is disabled offline', () => {
    renderComponent(<BillForm />, { isOnline: false });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a refused form', () => {
  it('keeps its input', async () => {
    renderComponent(<BillForm onSubmit={createRefusal({})} />);
    fireEvent.changeText(screen.getByLabelText('Memo'), 'December freight');
    pressButton('Save');
    await screen.findByText('Not saved.');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('December freight');
  });

  it.each(['memo', 'vendorId', 'lines.1.amount', 'lines'])('shows the error for %s at its field', async path => {
    renderComponent(<BillForm onSubmit={createRefusal({ [path]: 'Not allowed here.' })} />);
    pressButton('Save');
    expect(await screen.findByText('Not allowed here.')).toBeOnTheScreen();
  });

  it('shows an error without a field in the banner', async () => {
    renderComponent(<BillForm onSubmit={createRefusal({ entityId: 'Choose an entity.' })} />);
    pressButton('Save');
    expect(await screen.findByText('Not saved. Choose an entity.')).toBeOnTheScreen();
  });
});

describe('LineEditor', () => {
  it('renders only the edited line for a keystroke', () => {
    const onRenderLine = jest.fn();
    renderComponent(<BillForm onRenderLine={onRenderLine} />, { isWide: true });
    onRenderLine.mockClear();
    fireEvent.changeText(screen.getByLabelText('Amount, line 2'), '25');
    expect(new Set(onRenderLine.mock.calls.flat())).toEqual(new Set([1]));
  });

  it('renders no field of another line when the amount column widens', async () => {
    const onRenderLine = jest.fn();
    renderComponent(<BillForm onRenderLine={onRenderLine} />, { isWide: true });
    onRenderLine.mockClear();
    fireEvent.changeText(screen.getByLabelText('Amount, line 2'), '123456789012');
    await waitFor(() => expect(getAmountColumnWidth()).toBeGreaterThan(AMOUNT_COLUMN_WIDTH));
    expect(onRenderLine).not.toHaveBeenCalledWith(0);
  });

  it('adds a line for Enter on the last one', () => {
    renderComponent(<BillForm />, { isWide: true });
    fireEvent(screen.getByLabelText('Amount, line 2'), 'keyPress', {
      nativeEvent: { key: 'Enter' },
      persist: jest.fn(),
      preventDefault: jest.fn(),
    });
    expect(screen.getByLabelText('Amount, line 3')).toBeOnTheScreen();
  });

  it('keeps the values of later lines when one is removed', () => {
    renderComponent(<BillForm />, { isWide: true });
    pressButton('Remove line 1');
    expect(screen.getByLabelText('Amount, line 1')).toHaveDisplayValue('20.00');
  });

  it('edits a line in a sheet on a phone', async () => {
    renderComponent(<BillForm />);
    fireEvent.press(screen.getByText('Line of 20'));
    fireEvent.changeText(screen.getByLabelText('Amount'), '25');
    pressButton('Done');
    await waitFor(() => expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen());
    expect(screen.getByText('Line of 25')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const Stack = createNativeStackNavigator();

  function renderChangedForm() {
    const navigation = createNavigationContainerRef();
    renderComponent(
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Bills' }, { name: 'NewBill' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Bills">{() => <Text>Bills</Text>}</Stack.Screen>
          <Stack.Screen name="NewBill">{() => <BillForm onSubmit={() => navigation.goBack()} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    fireEvent.changeText(screen.getByLabelText('Memo'), 'December freight');
  }

  it('keeps the input when the user chooses to keep editing', () => {
    renderChangedForm();
    pressButton('Close');
    pressButton('Keep editing');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('December freight');
  });

  it('leaves when the user discards the changes', async () => {
    renderChangedForm();
    pressButton('Close');
    pressButton('Discard');
    await waitFor(() => expect(screen.queryByText('New bill')).not.toBeOnTheScreen());
  });

  it('does not ask after saving', async () => {
    renderChangedForm();
    pressButton('Save');
    await waitFor(() => expect(screen.queryByText('New bill')).not.toBeOnTheScreen());
  });
});
