import type { SocketConnector } from '../services/types';
import { getProfile } from './generated/profile';
import { httpClient } from './httpClient';
import { getAccessToken } from './tokens';

const PROTOCOL = 'ledgerspan';
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 30 s. A connection that the network dropped may never report a close. */
const IDLE_TIMEOUT_MS = 75_000;

/** Exponential, with jitter so that clients do not reconnect together after a server restart. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** The WebSocket that announces changes in one organization. */
export class ChangeFeed {
  private closeSocket: (() => void) | undefined;
  /** The idle timeout while a socket exists, and otherwise the next retry. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Changes at every disconnection, so that an attempt that was waiting for its token is discarded. */
  private attemptId = 0;
  private failureCount = 0;
  private hasGap = false;

  /** `onChange` is also called after each reconnection, because messages are not replayed. */
  constructor(
    private readonly connector: SocketConnector,
    private readonly orgId: string,
    private readonly onChange: () => void,
  ) {}

  async connect(): Promise<void> {
    const { attemptId } = this;
    try {
      if (this.failureCount > 0) {
        // A refused handshake exposes no status. An HTTP request renews an expired token, or ends the session.
        await getProfile();
      }
      const accessToken = await getAccessToken();
      if (attemptId === this.attemptId) {
        this.openSocket(accessToken);
      }
    } catch {
      if (attemptId === this.attemptId) {
        this.scheduleRetry();
      }
    }
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.closeSocket?.();
    this.closeSocket = undefined;
    this.attemptId += 1;
    this.hasGap = true;
  }

  private openSocket(accessToken: string): void {
    const url = `${httpClient.defaults.baseURL ?? ''}/orgs/${this.orgId}/live`;
    this.restartIdleTimeout();
    this.closeSocket = this.connector.openSocket(url, [PROTOCOL, accessToken], {
      onOpen: () => {
        if (this.hasGap) {
          this.onChange();
        }
      },
      onMessage: text => {
        // Reset here rather than on open, so that a socket that closes at once still backs off.
        this.failureCount = 0;
        this.restartIdleTimeout();
        if (JSON.parse(text).type === 'changed') {
          this.onChange();
        }
      },
      onClose: () => this.scheduleRetry(),
    });
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleRetry(), IDLE_TIMEOUT_MS);
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
    this.failureCount += 1;
  }
}
