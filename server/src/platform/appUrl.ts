import type { Runtime } from './runtime';

/** The public URL of the web app's screen at `link`. */
export const getAppUrl = ({ settings }: Runtime, link: string): string =>
  new URL(`/app${link}`, settings.PUBLIC_URL).href;
