import { createHash } from 'node:crypto';
import {
  APP_JOIN_URL,
  JOIN_PAGE_PATH,
  type Language,
  matchLanguage,
} from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { SERVER_TEXTS } from '../texts/serverTexts';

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
  code { border-radius: 1rem; font-size: 1.25rem; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }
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

function renderPage(
  language: Language,
  downloadUrl: string | undefined,
): string {
  const texts = SERVER_TEXTS[language].joinPage;
  const href = downloadUrl?.replace(
    /[&"<>]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${texts.title}</title>
<style>${STYLE}</style>
<main>
  <h1>${texts.title}</h1>
  <p>${texts.introduction}</p>
  <div id="valid" hidden>
    <a id="open">${texts.open}</a>
    <p>${texts.manualEntry}</p>
    <code id="code"></code>
  </div>
  <p id="incomplete" hidden>${texts.incomplete}</p>
  <noscript><p>${texts.noScript}</p></noscript>
  <h2>${texts.installTitle}</h2>
  <p>${texts.install}</p>
  ${href ? `<a href="${href}">${texts.download}</a>` : `<p>${texts.noDownloadUrl}</p>`}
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
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': `default-src 'none'; style-src ${toHashSource(STYLE)}; script-src ${toHashSource(SCRIPT)}; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
    'referrer-policy': 'no-referrer',
    vary: 'accept-language',
  };
  app.get(JOIN_PAGE_PATH, (request, reply) => {
    // Browsers list their languages in order of preference, so the weights add nothing.
    const language = matchLanguage(
      request.headers['accept-language']?.split(/[\s,;]+/) ?? [],
    );
    return reply.headers(headers).send(renderPage(language, downloadUrl));
  });
}
