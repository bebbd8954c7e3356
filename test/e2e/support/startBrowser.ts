import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { servePages } from '../../../dev/browser/servePages';
import { buildPages } from '../../../dev/browser/viteConfig';
import { getChromiumLaunchOptions } from './chromium';

/** Builds and serves the pages and launches Chromium, for scripts that run outside Playwright's test runner. */
export async function startBrowser(
  resources: AsyncDisposableStack,
  serverUrl: string,
) {
  const buildDirectory = resources.use(
    await mkdtempDisposable(path.join(tmpdir(), 'wardline-pages-')),
  ).path;
  await buildPages(buildDirectory);
  const pages = await servePages(buildDirectory, serverUrl);
  resources.defer(pages.close);
  const browser = resources.use(
    await chromium.launch({
      ...getChromiumLaunchOptions(),
      // Playwright would exit the process before the database is dropped.
      handleSIGINT: false,
    }),
  );
  return { browser, buildDirectory, pageUrl: pages.url };
}
