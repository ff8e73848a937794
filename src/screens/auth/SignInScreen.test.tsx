import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../dev/server/handlers/auth';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderApp } from '../../../dev/testing/renderApp';

const LOCKOUT = new Refusal(429, { code: 'rate_limited', message: 'Too many wrong codes.' }, { 'retry-after': '900' });

function submitEmail(email = 'maya@northgate.example') {
  enterText('Work e-mail', email);
  pressButton('Send code');
}

async function renderCodeStep() {
  const app = await renderApp({ isSignedIn: false, path: '/profile' });
  submitEmail();
  await screen.findByText('Check your e-mail');
  return app;
}

it('opens the linked screen after the right code', async () => {
  await renderCodeStep();
  enterText('Six-digit code', SIGN_IN_CODE);
  expect(await screen.findByText('Your organizations')).toBeOnTheScreen();
});

it('accepts a code that is pasted with a space', async () => {
  await renderCodeStep();
  enterText('Six-digit code', '482 913');
  expect(await screen.findByText('Your organizations')).toBeOnTheScreen();
});

it('asks for a complete e-mail address', async () => {
  await renderApp({ isSignedIn: false });
  submitEmail('maya');
  expect(screen.getByText(/Enter your e-mail address/)).toBeOnTheScreen();
});

it("shows the server's message for a wrong code", async () => {
  await renderCodeStep();
  enterText('Six-digit code', '000000');
  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

it('says when the code could not be sent', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  const message = "We couldn't send your code. Try again in a moment.";
  server.refuse('POST /auth/code', new Refusal(503, { code: 'mail_unavailable', message }));
  submitEmail();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('sends a new code on request', async () => {
  const { server } = await renderCodeStep();
  pressButton('Send a new code');
  await screen.findByText('We sent a new code.');
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

it('shows the wait time after too many wrong codes', async () => {
  const { server } = await renderCodeStep();
  server.refuse('POST /auth/verify', LOCKOUT);
  enterText('Six-digit code', '000000');
  expect(await screen.findByText(/Try again in (15:00|14:5\d)/)).toBeOnTheScreen();
});

it('allows another attempt once the wait time has passed', async () => {
  const { server } = await renderCodeStep();
  server.refuse('POST /auth/verify', new Refusal(429, LOCKOUT.body, { 'retry-after': '2' }));
  enterText('Six-digit code', '000000');
  await screen.findByText('Too many wrong codes.');
  await waitForElementToBeRemoved(() => screen.queryByText('Too many wrong codes.'));
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

it('shows a spinner for a slow request', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.delay('POST /auth/code');
  submitEmail();
  expect(await screen.findByLabelText('Working')).toBeOnTheScreen();
});

it('retries after a timeout', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.fail('POST /auth/code', 'timeout');
  submitEmail();
  await screen.findByText(/took too long/);
  pressButton('Retry');
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it('blocks sign-in while the server is unreachable', async () => {
  await renderApp({ isSignedIn: false, setUp: server => server.fail('GET /health') });
  await screen.findByText(/the server can't be reached/);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
