import { useMemo, useState } from 'react';

export interface Selection {
  keys: ReadonlySet<string>;
  toggleKey: (key: string) => void;
  setKeys: (keys: readonly string[]) => void;
  clear: () => void;
}

/** The checked rows of a list. */
export function useSelection(): Selection {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  return useMemo(
    () => ({
      keys,
      toggleKey: key =>
        setKeys(current => new Set(current.has(key) ? [...current].filter(other => other !== key) : [...current, key])),
      setKeys: nextKeys => setKeys(new Set(nextKeys)),
      clear: () => setKeys(new Set()),
    }),
    [keys],
  );
}
