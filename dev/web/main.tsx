import { renderApp } from '../../web/renderApp';
import { DemoLogins } from '../app/DemoLogins';

renderApp(<DemoLogins mailUrl="/dev-mail" />);
