import { createHash } from 'node:crypto';
import { APP_JOIN_URL, JOIN_PAGE_PATH } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --fill: #f3f3f6; --text: #0e0f14; --secondary: #5d6170; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0b0b0f; --fill: #202028; --text: #f4f4f6; --secondary: #a3a6b2; }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 0 auto; padding: 3rem 1.25rem; }
  h1 { margin: 0; font-size: 1.875rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.05rem; }
  h2 { margin: 2rem 0 0; font-size: 1.0625rem; }
  p { margin: 0.75rem 0; color: var(--secondary); }
  a, code { display: block; margin: 0.75rem 0; padding: 0.875rem 1.25rem; background: var(--fill); font-weight: 700; text-align: center; }
  a { border-radius: 2rem; color: inherit; text-decoration: none; }
  code { border-radius: 1rem; font-size: 1.25rem; -webkit-user-select: all; user-select: all; }
  #open { background: #d6246a; color: #fff; }
`;

/** The fragment reaches the page only as text, and only if it has the form of a code. */
const SCRIPT = `
  function showCode() {
    const code = /^#((?:[0-9a-z]{4}-?){6}[0-9a-z]{4})(?![0-9a-z])/i.exec(location.hash)?.[1];
    document.getElementById('valid').hidden = !code;
    document.getElementById('incomplete').hidden = !!code;
    document.getElementById('code').textContent = code;
    document.getElementById('open').href = '${APP_JOIN_URL}#' + code;
  }
  addEventListener('hashchange', showCode);
  showCode();
`;

function toHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function renderPage(downloadUrl: string | undefined): string {
  const href = downloadUrl?.replace(
    /[&"<>]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Join a group on Wardline</title>
<style>${STYLE}</style>
<main>
  <h1>Join a group on Wardline</h1>
  <p>Wardline is the encrypted messenger for medical professionals. An admin approves each person who asks to join.</p>
  <div id="valid" hidden>
    <a id="open">Open in Wardline</a>
    <p>Or choose “Join a group” under Contacts, and enter this code:</p>
    <code id="code"></code>
  </div>
  <p id="incomplete" hidden>This link is incomplete. Ask the sender for it again.</p>
  <noscript><p>Copy this page’s address, and paste it into “Join a group” under Contacts in Wardline.</p></noscript>
  <h2>New to Wardline?</h2>
  <p>Install the app, then open this link again.</p>
  ${href ? `<a href="${href}">Get Wardline</a>` : '<p>The message with this link says where to get it.</p>'}
</main>
<script>${SCRIPT}</script>
</html>
`;
}

/** The same page serves every link. Its policy allows no request, so it cannot send the code anywhere. */
export function registerJoinPage(
  app: FastifyInstance,
  downloadUrl: string | undefined,
): void {
  const page = renderPage(downloadUrl);
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': `default-src 'none'; style-src ${toHashSource(STYLE)}; script-src ${toHashSource(SCRIPT)}; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
    'referrer-policy': 'no-referrer',
  };
  app.get(JOIN_PAGE_PATH, (_request, reply) =>
    reply.headers(headers).send(page),
  );
}
