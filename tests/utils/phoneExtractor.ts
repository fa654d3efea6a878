/** The DOM component as a phone runs it: its release bundle on file://, behind Expo's JSON bridge. */
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { BrowserContext } from '@playwright/test';

import type { Bridge } from '@/modules/import/extractor/bridge';
import type { Extractor, Outcome } from '@/modules/import/logic/extraction';

const ROOT = join(__dirname, '../..');
const OUTPUT = join(ROOT, '.cache/phone-extractor');

type Call = { uid: string; actionId: Exclude<keyof Bridge, 'job'>; args: unknown[] };

/** Bundles the extractor with the command that a release build runs, and gives its page's URL. */
export function exportExtractorPage(): string {
  rmSync(OUTPUT, { recursive: true, force: true });
  const options = {
    platform: 'android',
    dev: 'false',
    'entry-file': 'modules/import/ui/ExtractorHost.tsx',
    'bundle-output': join(OUTPUT, 'index.bundle'),
    'assets-dest': OUTPUT,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const folder = join(OUTPUT, 'www.bundle');
  const page = readdirSync(folder).find((name) => name.endsWith('.html')) ?? '';
  return pathToFileURL(join(folder, page)).href;
}

/** What @expo/dom-webview puts into the page, less a stream feature that many iOS versions lack. */
function injectedScript({ job, ...actions }: Bridge): string {
  const initialProps = { names: Object.keys(actions), props: { job } };
  return `
    delete ReadableStream.prototype[Symbol.asyncIterator];
    window.ReactNativeWebView = {
      postMessage: (message) => toApp(message),
      injectedObjectJson: () => JSON.stringify(${JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps })}),
    };`;
}

type WebView = {
  context: BrowserContext;
  url: string;
  /** Where the manuals' files are. */
  folder: string;
  onBytes?: (count: number) => void;
};

/** Each run gets a page of its own. The pages stay open until their context closes. */
export function phoneExtractor({ context, url, folder, onBytes }: WebView): Extractor {
  return async (job, listener, signal) => {
    const file = await open(join(folder, job.fileName));
    signal.addEventListener('abort', () => void file.close());
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    let end: (outcome: Outcome) => void = () => undefined;
    const ended = new Promise<Outcome>((resolve) => (end = resolve));

    const bridge: Bridge = {
      job,
      async readBase64(from, to) {
        const { buffer } = await file.read(Buffer.alloc(to - from), 0, to - from, from);
        listener.onRead();
        onBytes?.(to - from);
        return buffer.toString('base64');
      },
      onOpen: listener.onOpen,
      onPages: listener.onPages,
      onEnd: (outcome) => Promise.resolve(end(outcome)),
    };
    const answer = async ({ uid, actionId, args }: Call): Promise<void> => {
      const result = await (bridge[actionId] as (...args: unknown[]) => Promise<unknown>)(...args);
      const detail = { type: '$$native_action_result', data: { uid, actionId, result } };
      await session.send('Runtime.evaluate', {
        expression: `dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`,
      });
    };

    page.on('crash', () => end('crashed'));
    session.on('Runtime.bindingCalled', ({ payload }) => {
      const { type, data } = JSON.parse(payload) as { type: string; data: Call };
      if (type === '$$native_action') answer(data).catch(() => end('crashed'));
    });
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'toApp' });
    await page.addInitScript(injectedScript(bridge));
    await page.goto(url);
    return ended;
  };
}
