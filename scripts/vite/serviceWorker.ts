import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { productionModulesOnly } from './productionModulesOnly';

/** Builds web/service-worker.ts as /service-worker.js, with the list of the files that it keeps. */
export function serviceWorker(): Plugin[] {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    filename: 'service-worker.ts',
    injectRegister: false,
    manifest: false,
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['index.html', 'assets/*.{js,css,svg,woff2}'],
      // Text recognition takes several megabytes, and loads on first use.
      globIgnores: ['assets/tesseract-core*', 'assets/worker.min*'],
      buildPlugins: { vite: [productionModulesOnly()] },
    },
  });
}
