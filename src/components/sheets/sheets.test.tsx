import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConfirmDialog, PeriodSheet, PickerSheet, type PickerSource } from '..';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ApiError } from '../../api/ApiError';

describe('ConfirmDialog', () => {
  function renderDialog(onConfirm: (reason: string) => unknown) {
    const onClose = jest.fn();
    renderComponent(
      <ConfirmDialog
        isOpen
        title="Reopen March?"
        confirmLabel="Reopen"
        reason={{ label: 'Reason' }}
        {...{ onConfirm, onClose }}
      />,
    );
    return onClose;
  }

  function confirmWithReason(reason: string) {
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);
    fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  }

  it('refuses a blank reason', () => {
    const onConfirm = jest.fn();
    renderDialog(onConfirm);
    confirmWithReason('  ');
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('closes after confirming with the trimmed reason', async () => {
    const onConfirm = jest.fn();
    const onClose = renderDialog(onConfirm);
    confirmWithReason(' Late bill ');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onConfirm).toHaveBeenCalledWith('Late bill');
  });

  it("stays open with the server's refusal", async () => {
    const onClose = renderDialog(() =>
      Promise.reject(new ApiError({ status: 409, code: 'conflict', message: 'Reopen April first.' })),
    );
    confirmWithReason('Late bill');
    expect(await screen.findByText('Reopen April first.')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('PickerSheet', () => {
  const JOBS = [
    { value: 'job-1', label: 'Lakeside' },
    { value: 'job-2', label: 'Pinecrest' },
  ];
  const source: PickerSource = {
    queryKey: ['jobs'],
    searchOptions: async (term = '') => JOBS.filter(job => job.label.includes(term)),
    createOption: async name => ({ value: 'job-3', label: name }),
  };

  async function searchJobs(text: string) {
    const onChange = jest.fn();
    renderComponent(
      <PickerSheet isOpen title="Job" source={source} value={null} onChange={onChange} onClose={jest.fn()} />,
      { isWide: true },
    );
    await screen.findByText('Lakeside');
    const input = screen.getByLabelText('Search or type a new name');
    fireEvent.changeText(input, text);
    return { onChange, input };
  }

  it('chooses the record that it creates', async () => {
    const { onChange } = await searchJobs('Harbor');
    fireEvent.press(await screen.findByText('Create “Harbor”'));
    await waitFor(() => expect(onChange).toHaveBeenCalledWith({ value: 'job-3', label: 'Harbor' }));
  });

  it('waits for the results of the typed text when Enter comes early', async () => {
    const { onChange, input } = await searchJobs('Pine');
    fireEvent(input, 'submitEditing');
    await waitFor(() => expect(onChange.mock.calls).toEqual([[JOBS[1]]]));
  });
});

it('PeriodSheet refuses a period that ends before it starts', async () => {
  const onChange = jest.fn();
  renderComponent(
    <PeriodSheet
      isOpen
      value={{ from: '2026-03-01', to: '2026-03-31' }}
      fiscalStartMonth={1}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  await screen.findByLabelText('Next');
  fireEvent.changeText(screen.getByLabelText('To'), '1 Feb 2026');
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  expect(screen.getByText('Choose a date on or after From.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
