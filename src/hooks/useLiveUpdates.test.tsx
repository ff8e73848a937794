import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';

async function openSocket() {
  const { sockets } = (await renderApp()).services.socketConnector;
  await waitFor(() => expect(sockets).toHaveLength(1));
  return sockets;
}

afterEach(() => act(async () => focusManager.setFocused(undefined)));

it('closes the socket in the background', async () => {
  const sockets = await openSocket();
  await act(async () => focusManager.setFocused(false));
  expect(sockets[0].isClosed).toBe(true);
});

it('reconnects in the foreground', async () => {
  const sockets = await openSocket();
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});
