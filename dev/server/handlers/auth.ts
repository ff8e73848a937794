import { v4 as createUuid } from 'uuid';
import type { RefreshTokenBody, SignInVerification, Tokens } from '../../../src/api/generated/api.schemas';
import { Refusal, type InMemoryServer } from '../InMemoryServer';

export const SIGN_IN_CODE = '482913';

const UNAUTHORIZED = new Refusal(401, { code: 'unauthorized', message: 'Sign in to continue.' });
const WRONG_CODE = new Refusal(401, {
  code: 'invalid_code',
  message: 'That code is wrong or has expired. Check it, or send a new one.',
});

export function registerAuthHandlers(server: InMemoryServer) {
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();

  function issueTokens() {
    const tokens = { accessToken: createUuid(), refreshToken: createUuid() } satisfies Tokens;
    accessTokens.add(tokens.accessToken);
    refreshTokens.add(tokens.refreshToken);
    return tokens;
  }

  server.authenticate = ({ path, headers }) => {
    const isPublic = path.startsWith('/auth/') || path === '/health';
    if (!isPublic && !accessTokens.has(headers.authorization?.replace('Bearer ', '') ?? '')) {
      throw UNAUTHORIZED;
    }
  };
  server.on('GET /health', () => ({}));
  server.on('POST /auth/code', () => undefined);
  server.on<SignInVerification>('POST /auth/verify', ({ body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throw WRONG_CODE;
    }
    return issueTokens();
  });
  server.on<RefreshTokenBody>('POST /auth/refresh', ({ body }) => {
    if (!refreshTokens.delete(body.refreshToken ?? '')) {
      throw UNAUTHORIZED;
    }
    return issueTokens();
  });
  server.on<RefreshTokenBody>('POST /auth/sign-out', ({ body }) => {
    refreshTokens.delete(body.refreshToken ?? '');
  });

  return { accessTokens, refreshTokens, issueTokens };
}
