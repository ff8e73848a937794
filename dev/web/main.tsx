import { renderApp } from '../../web/renderApp';
import { browserServices } from '../../web/services/browserServices';
import { DemoLogins } from '../app/DemoLogins';
import { confirmDeviceUnlock } from './confirmDeviceUnlock';

renderApp({ ...browserServices, deviceUnlock: confirmDeviceUnlock }, <DemoLogins mailUrl="/dev-mail" />);
