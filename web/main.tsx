import { registerServiceWorker } from './registerServiceWorker';
import { renderApp } from './renderApp';
import { browserServices } from './services/browserServices';

renderApp(browserServices);
registerServiceWorker();
