import { renderApp } from './renderApp';

renderApp();
