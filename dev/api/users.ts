import type {
  Profile,
  ProfileChanges,
  SignInCodeRequest,
  SignInVerification,
  Tokens,
} from '../../src/api/generated/api.schemas';
import { requestSignInCode } from '../mail/readSignInCode';
import type { BackendUrls } from '../stack/backend';
import { ApiClient } from './ApiClient';

export interface Person {
  name: string;
  email: string;
}

export interface ApiUser extends Person {
  userId: string;
  accessToken: string;
}

export function fetchSignInCode({ apiUrl, mailUrl }: BackendUrls, email: string): Promise<string> {
  const sendCode = () => new ApiClient(apiUrl).post<void, SignInCodeRequest>('/auth/code', { email });
  return requestSignInCode(mailUrl, email, sendCode);
}

/** Signs in with an e-mailed code, which creates the user if the address is new, and sets the user's name. */
export async function signInUser(urls: BackendUrls, { name, email }: Person): Promise<ApiUser> {
  const code = await fetchSignInCode(urls, email);
  const { accessToken } = await new ApiClient(urls.apiUrl).post<Tokens, SignInVerification>('/auth/verify', {
    email,
    code,
  });
  const profile = await new ApiClient(urls.apiUrl, accessToken).patch<Profile, ProfileChanges>('/me', { name });
  return { name, email, userId: profile.id, accessToken };
}
