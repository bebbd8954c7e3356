import type { IncomingLinks } from '../../src/platform';
import { createListenerSet } from './listenerSet';

export function createMemoryIncomingLinks(): IncomingLinks & {
  /** Without a listener, the app is closed, and `url` launches it. */
  openLink(url: string): void;
} {
  const listeners = createListenerSet<string>();
  let launchUrl: string | null = null;
  return {
    async getLaunchUrl() {
      const url = launchUrl;
      launchUrl = null;
      return url;
    },
    addListener: listener =>
      listeners.addListener(url => {
        launchUrl = null;
        listener(url);
      }),
    openLink(url) {
      launchUrl = url;
      listeners.emitEvent(url);
    },
  };
}
