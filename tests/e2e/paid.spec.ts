import { join } from 'node:path';

import { issueOrderCode } from '@/backend/serve';

import { spokenManual } from '../factories/spokenManual';
import { completion, startModelStandIn } from '../utils/modelStandIn';

import { test as base, expect } from './fixtures';
import {
  acceptNotice,
  button,
  deleteManual,
  expectAccessible,
  expectPage,
  goToPage,
  openSample,
  pickFile,
  shown,
  storageUsed,
} from './steps';

const QUESTION = 'What is the maximum flap extension speed?';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  model: async ({}, provide) => {
    const model = await startModelStandIn();
    await provide(model);
    await model.close();
  },
  serverOptions: ({ model }, provide) => provide({ environment: { MODEL_URL: model.url } }),
});

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function buy(page) {
  await button(page, 'Ask, locked').click();
  await button(page, 'Buy').click();
  await button(page, 'Done').click();
}

async function ask(page, question = QUESTION) {
  const field = page.getByRole('textbox', { name: 'Question' });
  await field.fill(question);
  await field.press('Enter');
  return page.getByTestId('ask-entry').filter({ hasText: question });
}

async function translate(page, language) {
  await radio(page, language).click();
  await button(page, `Translate into ${language}`).click();
}

/** A speech engine with one English voice, whose utterances end when the test says. */
function installSpeechEngine() {
  let speaking = null;
  window.spoken = [];
  window.finishUtterance = () => {
    const utterance = speaking;
    speaking = null;
    utterance.onend({});
  };
  window.SpeechSynthesisUtterance = class {};
  const engine = {
    getVoices: () => [
      { voiceURI: 'remote', lang: 'de-DE', localService: false },
      { voiceURI: 'local', lang: 'en-GB', localService: true },
    ],
    speak(utterance) {
      speaking = utterance;
      const { text, rate, voice } = utterance;
      window.spoken.push({ text, rate, voice: voice.voiceURI });
    },
    cancel() {
      speaking?.onerror({ error: 'interrupted' });
      speaking = null;
    },
  };
  Object.defineProperty(window, 'speechSynthesis', { value: engine });
}

const lastSpoken = (page) => expect.poll(() => page.evaluate(() => window.spoken.at(-1)));

test('Acceptance 6: an answer has a chip from the sent pages, which opens that page', async ({
  page,
  model,
}) => {
  model.reply = () => completion('The limit is 87 KIAS [p.8] [p.119].');
  await openSample(page);
  await buy(page);
  await button(page, 'Ask').click();
  const entry = await ask(page);

  await expect(entry).toContainText('The limit is 87 KIAS [p.8].');
  await expect(entry).toContainText('Verify in the official manual');
  await expect(entry.getByRole('button')).toHaveText(['p. 8']);
  const { pages } = JSON.parse(model.requests[0].messages[1].content);
  expect(pages.map(({ pageNo }) => pageNo)).toContain(8);
  expect(pages.length).toBeLessThanOrEqual(4);
  await button(entry, 'p. 8').click();
  await expectPage(page, 8);
});

test('Acceptance 7: offline, Ask shows keyword results and stores the entry as offline', async ({
  page,
  context,
  model,
}) => {
  await openSample(page);
  await buy(page);
  await button(page, 'Ask').click();
  await context.setOffline(true);
  const entry = await ask(page);
  await expect(shown(page, 'Offline: showing keyword results')).toBeVisible();
  await expect(page.getByTestId(/^search-(best|result)$/).first()).toContainText('87 KIAS');
  expect(model.requests).toEqual([]);

  await context.setOffline(false);
  await page.reload();
  await expect(entry).toContainText('Asked offline');
  model.reply = () => completion('87 KIAS [p.8]');
  await button(entry, 'Ask again').click();
  await expect(entry).toContainText('87 KIAS [p.8]');
});

test('Acceptance 8: a page translated once is shown offline, from the cache', async ({
  page,
  context,
  model,
}) => {
  model.reply = (text) => completion(text.replace('Introduction', 'Einleitung'));
  await openSample(page);
  await buy(page);
  await goToPage(page, 3);
  await button(page, 'Translate').click();
  await expect(radio(page, 'English')).toBeChecked();
  await translate(page, 'German');
  await expect(shown(page, 'Einleitung')).toBeVisible();
  await expect(shown(page, 'From the cache')).toBeHidden();
  await button(page, 'Close').click();

  await context.setOffline(true);
  await button(page, 'Translate').click();
  await radio(page, 'German').click();
  await expect(shown(page, 'From the cache')).toBeVisible();
  await expect(shown(page, 'Einleitung')).toBeVisible();
  await translate(page, 'French');
  await expect(shown(page, 'Translation needs a connection')).toBeVisible();
  expect(model.requests).toHaveLength(1);
});

test('Acceptance 9: a section is spoken from page 10 to 12, and the Reader follows', async ({
  page,
}) => {
  await page.addInitScript(installSpeechEngine);
  await acceptNotice(page);
  await pickFile(page, 'Petrel.pdf', await spokenManual());
  await buy(page);
  await goToPage(page, 11);
  await button(page, 'Read Aloud').click();
  await radio(page, 'Section').click();
  await button(page, 'Play').click();

  const script = [
    [10, 'Warm the engine.'],
    [10, 'Check the oil.'],
    [10, 'Mixture, RICH'],
    [11, 'Do not start below minus 20 degrees.'],
    [12, 'Brush the snow away.'],
  ];
  for (const [pageNo, text] of script) {
    await lastSpoken(page).toEqual({ text, rate: 1, voice: 'local' });
    await expectPage(page, pageNo);
    await page.evaluate(() => window.finishUtterance());
  }
  await expect(button(page, 'Stop')).toBeDisabled();
  expect(await page.evaluate(() => window.spoken.length)).toBe(script.length);

  await page.getByRole('button', { name: 'Rate and voice' }).click();
  await button(page, 'Faster').click();
  await radio(page, 'German').click();
  await button(page, 'Close').click();
  await button(page, 'Play').click();
  await expect(shown(page, 'No German voice; using the device default')).toBeVisible();
  await lastSpoken(page).toEqual({ text: 'Warm the engine.', rate: 1.25, voice: 'local' });
});

test('Acceptance 10: buying goes from pending to pro, and Ask unlocks without a restart', async ({
  page,
  context,
}) => {
  await openSample(page);
  await button(page, 'Ask, locked').click();
  await expect(shown(page, '$19.99')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Buy').click();
  await expect(shown(page, 'Pending: your order is saved')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'Pro is unlocked')).toBeVisible();
  await expect(shown(page, 'DEMO-ORDER')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Ask').click();
  await expect(page.getByRole('textbox', { name: 'Question' })).toBeVisible();
});

test('Acceptance 11: a manual with Ask history and a translation is deleted', async ({ page }) => {
  await openSample(page);
  await buy(page);
  await button(page, 'Translate').click();
  await translate(page, 'Dutch');
  await expect(shown(page, 'Machine translation')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Ask').click();
  await expect(await ask(page)).toContainText('Verify in the official manual');
  await button(page, 'Back').click();
  await expectPage(page, 1);
  await button(page, 'Back').click();

  const before = await storageUsed(page);
  await deleteManual(page);
  await expect(shown(page, 'No manuals yet')).toBeVisible();
  expect(await storageUsed(page)).toBeLessThan(before / 2);
});

base(
  'in demo mode with no model, Ask quotes the manual and Translate says why it cannot',
  async ({ page }) => {
    await openSample(page);
    await buy(page);
    await button(page, 'Translate').click();
    await translate(page, 'German');
    await expect(shown(page, 'The server has no language model set up')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Ask').click();
    await expect(await ask(page)).toContainText(/87 KIAS.*\[p\.8\]/s);
  }
);

base.describe('outside demo mode', () => {
  base.use({ serverOptions: { demo: false } });

  base('Buy unlocks nothing, and an issued order code restores', async ({ page, scratch }) => {
    await openSample(page);
    await button(page, 'Ask, locked').click();
    await button(page, 'Buy').click();
    await expect(shown(page, 'Nothing was charged. Buying is unavailable')).toBeVisible();

    const field = page.getByRole('textbox', { name: 'Order code' });
    await field.fill('AAAA-BBBB');
    await button(page, 'Restore').click();
    await expect(shown(page, 'That order code was not accepted')).toBeVisible();
    await expectAccessible(page);
    await field.fill(issueOrderCode(join(scratch, 'server')));
    await button(page, 'Restore').click();
    await expect(shown(page, 'Pro is unlocked')).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark']) {
  test(`the paid screens are accessible at 320 points, in ${colorScheme}`, async ({
    page,
    context,
    model,
  }, info) => {
    const check = async (name, text) => {
      await expect(shown(page, text).first()).toBeVisible();
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      await expectAccessible(page);
    };
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(installSpeechEngine);
    await openSample(page);

    await button(page, 'Ask, locked').click();
    await check('offer', 'One-time price');
    await context.setOffline(true);
    await button(page, 'Buy').click();
    await check('pending', 'Pending: your order is saved');
    await context.setOffline(false);
    await check('pro', 'Pro is unlocked');
    await button(page, 'Done').click();

    await button(page, 'Ask').click();
    await check('ask-empty', 'Ask your manual');
    model.reply = () => completion('The limit is 87 KIAS [p.8].');
    await ask(page);
    await check('ask-answered', 'The limit is');
    await ask(page, 'What is the tyre pressure?');
    await check('ask-not-found', 'Not found in the supplied pages');
    model.reply = () => ({ status: 500, body: {} });
    await ask(page, 'Best glide speed?');
    await check('ask-failed', 'The server could not answer');
    await context.setOffline(true);
    await ask(page, 'Usable fuel?');
    await check('ask-offline', 'Offline: showing keyword results');
    await button(page, 'Back').click();

    await button(page, 'Translate').click();
    await translate(page, 'German');
    await check('translate-offline', 'Translation needs a connection');
    await context.setOffline(false);
    model.reply = (text) => completion(text);
    await translate(page, 'German');
    await check('translated', 'Machine translation');
    await button(page, 'Close').click();

    await button(page, 'Read Aloud').click();
    await button(page, 'Play').click();
    await check('player', 'Reading page 1');
    await page.getByRole('button', { name: 'Rate and voice' }).click();
    await check('voice', 'Voice language');
  });
}
