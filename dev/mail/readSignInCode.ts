import { waitUntil } from '../waitUntil';

export interface CaughtMail {
  id: string;
  subject: string;
  text?: string;
}

const SIGN_IN_CODE_PATTERN = /\bcode\b[^]*?\b(\d{6})\b/i;

/** Lists the mail that the catcher at `mailUrl` holds for `email`, newest first. */
export async function listMail(mailUrl: string, email: string): Promise<CaughtMail[]> {
  const response = await fetch(`${mailUrl}/api/email?sort=desc&to.address=${encodeURIComponent(email)}`);
  if (!response.ok) {
    throw new Error(`The mail catcher at ${mailUrl} answered with status ${response.status}.`);
  }
  return (await response.json()) as CaughtMail[];
}

/** Calls `sendCode` and returns the sign-in code that it mails to `email`, never one that was sent before. */
export async function requestSignInCode(
  mailUrl: string,
  email: string,
  sendCode: () => Promise<unknown>,
): Promise<string> {
  const earlierMailIds = new Set((await listMail(mailUrl, email)).map(mail => mail.id));
  await sendCode();
  return waitUntil(`a sign-in code for ${email}`, async () =>
    (await listMail(mailUrl, email))
      .filter(mail => !earlierMailIds.has(mail.id))
      .map(mail => SIGN_IN_CODE_PATTERN.exec(mail.text ?? '')?.[1])
      .find(code => code !== undefined),
  );
}
