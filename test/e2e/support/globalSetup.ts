import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPages } from '../../../dev/browser/viteConfig';

/** Builds the pages once for all workers, and returns the teardown. */
export default async function setUpRun() {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'wardline-pages-'));
  const deleteBuild = () => rm(buildDirectory, { recursive: true });
  process.env.WARDLINE_E2E_BUILD_DIRECTORY = buildDirectory;
  try {
    await buildPages(buildDirectory);
  } catch (error) {
    await deleteBuild();
    throw error;
  }
  return deleteBuild;
}
