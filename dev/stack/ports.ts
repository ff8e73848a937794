import { createServer } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  API_PORT: 8080,
  WEB_PORT: 5173,
  METRO_PORT: 8081,
  SMTP_PORT: 1025,
  MAIL_WEB_PORT: 1080,
  E2E_BASE_PORT: 18080,
};

export interface Port {
  number: number;
  /** The environment variable that moves this port. */
  variable: keyof typeof DEFAULT_PORTS;
}

export interface BackendPorts {
  api: Port;
  smtp: Port;
  mailWeb: Port;
}

export function readPort(variable: Port['variable'], offset = 0): Port {
  const value = process.env[variable] || DEFAULT_PORTS[variable];
  const number = Number(value) + offset;
  if (!Number.isInteger(number) || number < 1 || number > 65535) {
    throw new SetupError(`${variable} must be a port number, but it is "${value}".`);
  }
  return { number, variable };
}

export function readDevPorts() {
  return {
    api: readPort('API_PORT'),
    smtp: readPort('SMTP_PORT'),
    mailWeb: readPort('MAIL_WEB_PORT'),
    web: readPort('WEB_PORT'),
    metro: readPort('METRO_PORT'),
  };
}

/** Three consecutive ports that start `offset` above E2E_BASE_PORT. */
export function readTestPorts(offset = 0): BackendPorts {
  return {
    api: readPort('E2E_BASE_PORT', offset),
    smtp: readPort('E2E_BASE_PORT', offset + 1),
    mailWeb: readPort('E2E_BASE_PORT', offset + 2),
  };
}

export function getLoopbackUrl(port: Port): string {
  return `http://${LOOPBACK_HOST}:${port.number}`;
}

export function requireFreePort({ number, variable }: Port): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new SetupError(`Port ${number} is not available: stop the program that uses it, or set ${variable}.`)),
    );
    server.listen(number, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}
