import type { AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';

const RECORD_PATH_PATTERN = /^\/orgs\/[^/]+\/[^/]+\/[^/]+/;

/** Writes that are in flight or whose outcome is unknown, by signature. */
const unresolvedWrites = new Map<string, { key: string; recordPath?: string }>();

export interface IdempotencyKeyLease {
  key: string;
  /** Call once the server has applied or refused the write. The next identical write gets a new key. */
  release(): void;
}

/**
 * Returns the `Idempotency-Key` for a write. An identical write gets the same key until it is released, so a
 * double tap or a retry after a lost response is applied once. `bodyIdentity` stands for a body that is not JSON.
 */
export function acquireIdempotencyKey(config: AxiosRequestConfig, bodyIdentity?: string): IdempotencyKeyLease {
  const signature = JSON.stringify([config.method, config.url, config.params, bodyIdentity ?? config.data]);
  const write = unresolvedWrites.get(signature) ?? {
    key: createUuid(),
    recordPath: RECORD_PATH_PATTERN.exec(config.url ?? '')?.[0],
  };
  unresolvedWrites.set(signature, write);

  function release(): void {
    // After "close (lost), reopen", a second "close" is a new write, so every key of the same record goes too.
    unresolvedWrites.forEach((other, otherSignature) => {
      if (other === write || (write.recordPath !== undefined && other.recordPath === write.recordPath)) {
        unresolvedWrites.delete(otherSignature);
      }
    });
  }
  return { key: write.key, release };
}

export function clearIdempotencyKeys(): void {
  unresolvedWrites.clear();
}
