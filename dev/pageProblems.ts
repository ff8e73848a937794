import type { BrowserContext } from '@playwright/test';

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/** Returns a list that grows with each uncaught error and each request to a host other than `appUrl`'s. */
export function collectPageProblems(context: BrowserContext, appUrl: string): string[] {
  const problems: string[] = [];
  const checkUrl = (url: string) => {
    const { protocol, host } = new URL(url);
    if (NETWORK_PROTOCOLS.includes(protocol) && host !== new URL(appUrl).host) {
      problems.push(`Request to another origin: ${url}`);
    }
  };
  context.on('request', request => checkUrl(request.url()));
  context.on('weberror', webError => problems.push(`Uncaught error: ${webError.error().stack}`));
  context.on('page', page => page.on('websocket', socket => checkUrl(socket.url())));
  // A request that the content security policy blocks raises no request event.
  context.on('console', message => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) {
      problems.push(message.text());
    }
  });
  return problems;
}
