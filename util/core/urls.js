/** URL input is parsed here because the URL class differs between Hermes and browsers. */

const WEB_SCHEME_PATTERN = /^(https?):\/{0,2}/i;
const ADDRESS_PATTERN = /^([^/?#@\\]+@)?(\[[\da-f:.]+\]|[^/?#:@]+)(?::(\d{1,5}))?([/?#].*)?$/i;
const HOST_PATTERN = /^(\[.+\]|[\w\u00A1-\uFFFF-]+(\.[\w\u00A1-\uFFFF-]+)*\.?)$/;
const MAX_PORT = 65535;

/** Returns the http(s) URL that `input` denotes, with 'https://' added if missing, or null. */
export function normalizeUrl(input) {
  const text = input.trim();
  if (/\s/.test(text)) return null;

  const scheme = WEB_SCHEME_PATTERN.exec(text)?.[1].toLowerCase();
  const match = ADDRESS_PATTERN.exec(text.replace(scheme ? WEB_SCHEME_PATTERN : /^\/\//, ''));
  if (!match) return null;
  const [, userInfo = '', host, port, path = ''] = match;
  if (!HOST_PATTERN.test(host) || Number(port) > MAX_PORT || /^https?$/i.test(host)) return null;

  // 'mailto:a@b.c' and 'tel:123' have the syntax of user info and of a port.
  const isSingleLabel = /^[^.[]+$/.test(host) && host.toLowerCase() !== 'localhost';
  if (!scheme && (userInfo || (port && isSingleLabel))) return null;
  return `${scheme ?? 'https'}://${userInfo}${host.toLowerCase()}${port ? `:${port}` : ''}${path}`;
}

export function formatUrl(url) {
  return url.replace(/^https:\/\//, '').replace(/\/$/, '');
}
