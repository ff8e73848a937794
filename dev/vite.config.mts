import { mergeConfig, type UserConfig } from 'vite';
import productionConfig from '../vite.config.mjs';
import { getLoopbackUrl, LOOPBACK_HOST, readDevPorts } from './stack/ports';

const ports = readDevPorts();

// The proxy keeps the client on one origin with the API, as it is in production, so the refresh cookie works.
const devConfig: UserConfig = {
  root: 'dev/web',
  server: {
    host: LOOPBACK_HOST,
    port: ports.web.number,
    strictPort: true,
    proxy: {
      '^/(orgs|auth|me|invitations|progress|live|health)([/?]|$)': { target: getLoopbackUrl(ports.api), ws: true },
      '/dev-mail/': { target: getLoopbackUrl(ports.mailWeb), rewrite: url => url.replace('/dev-mail', '') },
    },
  },
};

export default mergeConfig(productionConfig, devConfig);
