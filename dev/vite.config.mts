import { mergeConfig, type UserConfig } from 'vite';
import openApiDocument from '../server/openapi.json';
import productionConfig from '../vite.config.mjs';
import { getLoopbackUrl, LOOPBACK_HOST, readDevPorts } from './stack/ports';

const ports = readDevPorts();
const apiPrefixes = new Set(Object.keys(openApiDocument.paths).map(path => path.split('/')[1]));
const apiPathPattern = `^/(${[...apiPrefixes].join('|')})([/?]|$)`;

// The proxy keeps the client on one origin with the API, as it is in production, so the refresh cookie works.
const devConfig: UserConfig = {
  root: 'dev/web',
  server: {
    host: LOOPBACK_HOST,
    port: ports.web.number,
    strictPort: true,
    proxy: {
      [apiPathPattern]: { target: getLoopbackUrl(ports.api), ws: true },
      '/dev-mail/': { target: getLoopbackUrl(ports.mailWeb), rewrite: url => url.replace('/dev-mail', '') },
    },
  },
};

export default mergeConfig(productionConfig, devConfig);
