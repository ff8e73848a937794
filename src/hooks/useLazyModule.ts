import { useEffect, useState } from 'react';

const loadedModules = new WeakMap<() => Promise<unknown>, unknown>();

/**
 * Loads a code chunk on first use. Unlike `React.lazy`, a chunk that cannot be fetched, as when offline, leaves the
 * screen standing. `loadModule` must be a module-level function.
 */
export function useLazyModule<TModule>(loadModule: () => Promise<TModule>) {
  const [state, setState] = useState({
    module: loadedModules.get(loadModule) as TModule | undefined,
    hasFailed: false,
  });
  useEffect(() => {
    if (state.module === undefined) {
      loadModule().then(
        module => {
          loadedModules.set(loadModule, module);
          setState({ module, hasFailed: false });
        },
        () => setState({ module: undefined, hasFailed: true }),
      );
    }
  }, [loadModule, state.module]);
  return state;
}
