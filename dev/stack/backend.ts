import { getPackageBinary } from './paths';
import { type BackendPorts, getLoopbackUrl, LOOPBACK_HOST } from './ports';
import { type Service, startService } from './processes';

/** Settings that are safe only because this server listens on loopback and holds no real books. */
const DEV_SERVER_SETTINGS = {
  JWT_SECRET: 'development-only-secret-for-signing-access-tokens',
  ENCRYPTION_KEY: Buffer.from('development-only-encryption-key!').toString('base64'),
  MAIL_FROM: 'Ledgerspan <no-reply@ledgerspan.example>',
  AUTH_CODE_HOURLY_LIMIT: '100000',
};

export interface BackendUrls {
  apiUrl: string;
  mailUrl: string;
}

interface BackendOptions {
  serverBinary: string;
  databaseUrl: string;
  ports: BackendPorts;
  /** The origin that the browser uses, when it is not the server's own. */
  publicUrl?: string;
  webRoot?: string;
}

export function getBackendUrls(ports: BackendPorts): BackendUrls {
  return { apiUrl: getLoopbackUrl(ports.api), mailUrl: getLoopbackUrl(ports.mailWeb) };
}

function startMailServer(ports: BackendPorts): Promise<Service> {
  const smtpArgs = ['--ip', LOOPBACK_HOST, '--smtp', String(ports.smtp.number), '--hide-extensions', 'STARTTLS'];
  const webArgs = ['--web-ip', LOOPBACK_HOST, '--web', String(ports.mailWeb.number)];
  return startService(
    { name: 'mail', program: getPackageBinary('maildev'), args: [...smtpArgs, ...webArgs, '--silent'] },
    `${getBackendUrls(ports).mailUrl}/api/healthz`,
  );
}

function startServer({ serverBinary, databaseUrl, ports, publicUrl, webRoot }: BackendOptions): Promise<Service> {
  const { apiUrl } = getBackendUrls(ports);
  const env = {
    ...DEV_SERVER_SETTINGS,
    DATABASE_URL: databaseUrl,
    BIND_ADDRESS: `${LOOPBACK_HOST}:${ports.api.number}`,
    PUBLIC_URL: publicUrl ?? apiUrl,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp.number}`,
    RUST_LOG: process.env.RUST_LOG ?? 'error',
    ...(webRoot ? { WEB_ROOT: webRoot } : {}),
  };
  return startService({ name: 'server', program: serverBinary, args: ['serve'], env }, `${apiUrl}/health`);
}

/** Starts the mail catcher and the server, which migrates the database before it answers. */
export function startBackend(options: BackendOptions): Promise<Service[]> {
  return Promise.all([startMailServer(options.ports), startServer(options)]);
}
