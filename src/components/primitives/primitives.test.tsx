import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Amount } from './Amount';
import { Button } from './Button';

describe('Button', () => {
  afterEach(() => jest.useRealTimers());

  it('shows its spinner only after one second', () => {
    jest.useFakeTimers();
    renderComponent(<Button label="Post" isBusy onPress={jest.fn()} />);
    act(() => jest.advanceTimersByTime(999));
    expect(screen.queryByLabelText('Working')).toBeNull();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByLabelText('Working')).toBeOnTheScreen();
  });

  it('ignores presses while busy', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Post" isBusy onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Post' }));
    expect(onPress).not.toHaveBeenCalled();
  });

  it('says why it is disabled offline', () => {
    renderComponent(<Button label="Post" needsConnection onPress={jest.fn()} />, { isOnline: false });
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('Amount', () => {
  it('shows a negative balance as a credit', () => {
    renderComponent(<Amount value="-90" side="balance" />);
    expect(screen.getByText('90.00 Cr')).toBeOnTheScreen();
  });

  it('shows a dash for a half-typed value', () => {
    renderComponent(<Amount value="-" />);
    expect(screen.getByText('—')).toBeOnTheScreen();
  });
});
