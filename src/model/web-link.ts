import { cleanFileName } from './file-name';
import { type Problem, tidy } from './text';

export const LINK_EXTENSION = 'weblink';
/** "intranet:8080/menu" starts with a host and a port, not with a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
const MISTYPED_SCHEME = /^https?[;.]?\//i;
const WEB_ADDRESS = /^(https?):\/\/((?:[^\s/?#@]+@)?)([^\s/?#@:\\<>"^|,%]+)(:\d{1,5})?([/?#].*)?$/i;

export type WebLink = { url: string; host: string };

/** Reads an http or https address, and fills in a missing scheme. */
export function readWebLink(typed: string): WebLink | null {
  const text = tidy(typed).replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
  if (MISTYPED_SCHEME.test(text)) return null;
  const hasScheme = SCHEME.test(text);
  const match = WEB_ADDRESS.exec(hasScheme ? text : `https://${text.replace(/^\/\//, '')}`);
  if (!match) return null;

  const [, typedScheme = '', login = '', typedHost = '', port = '', rest = ''] = match;
  const host = typedHost.toLowerCase();
  const isMailAddress = !hasScheme && login !== '';
  if (isMailAddress || host.split('.').includes('')) return null;
  const scheme = !hasScheme && isLocalHost(host) ? 'http' : typedScheme.toLowerCase();
  return { url: `${scheme}://${login}${host}${port}${rest.replaceAll(' ', '%20')}`, host };
}

/** Such hosts cannot get a public certificate, so https would leave the TV on an error page. */
function isLocalHost(host: string): boolean {
  return /^[\d.]+$/.test(host) || !host.includes('.') || host.endsWith('.local');
}

export function webLinkProblem(typed: string): Problem {
  if (readWebLink(typed)) return undefined;
  const text = tidy(typed);
  return SCHEME.test(text) && !/^https?:/i.test(text)
    ? 'Only http and https addresses can be shown'
    : 'Enter a web address, like example.com/menu';
}

/** A link that the user gave no name is named after its host. */
export function linkFileName(typedName: string, link: WebLink, createdAt: Date): string {
  const name = tidy(typedName) || link.host.replace(/^www\./, '').replaceAll('.', '-');
  return cleanFileName(name, { kind: 'link', extension: LINK_EXTENSION, createdAt });
}
