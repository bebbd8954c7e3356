import type { NodeConnectionOptions } from '@nats-io/transport-node';

/**
 * Parses the comma-separated servers of one NATS cluster. The client itself ignores a URL's scheme and credentials.
 * Returns null unless every URL is well-formed and has the scheme and credentials of the first.
 */
export function parseNatsUrl(text: string): NodeConnectionOptions | null {
  try {
    const urls = text.split(',').map(url => new URL(url));
    const { protocol, username = '', password = '' } = urls[0] ?? {};
    const isValid = urls.every(
      url =>
        ['nats:', 'tls:'].includes(url.protocol) &&
        url.hostname &&
        url.protocol === protocol &&
        url.username === username &&
        url.password === password,
    );
    const user = decodeURIComponent(username) || undefined;
    return isValid
      ? {
          servers: urls.map(url => url.host),
          tls: protocol === 'tls:' ? {} : undefined,
          ...(password
            ? { user, pass: decodeURIComponent(password) }
            : { token: user }),
        }
      : null;
  } catch {
    return null;
  }
}
