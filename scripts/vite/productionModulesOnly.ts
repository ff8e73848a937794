import type { Plugin } from 'vite';
import { rejectDevModules } from '../devModules';

/** Fails a build that imports anything from dev/. */
export function productionModulesOnly(): Plugin {
  return {
    name: 'production-modules-only',
    apply: 'build',
    buildEnd() {
      rejectDevModules('web', [...this.getModuleIds()]);
    },
  };
}
