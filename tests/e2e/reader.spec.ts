import { onePagePdf, textPdf } from '../factories/pdf';

import { expect, test } from './fixtures';
import { acceptNotice, button, expectPage, goToPage, openSample, pickFile, shown } from './steps';

/** Moves fingers in a straight line each, from their first point to their second. */
async function drag(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const at = (share) =>
    fingers.map(([[x0, y0], [x1, y1]], id) => ({
      id,
      x: x0 + (x1 - x0) * share,
      y: y0 + (y1 - y0) * share,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 8; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / 8),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const LEFTWARD = [
  [320, 400],
  [80, 400],
];
const drawnWidth = async (page) =>
  (await page.getByRole('img', { name: /^Page \d/ }).boundingBox())?.width;

test('a swipe, the buttons and the arrow keys turn the page', async ({ page }) => {
  await openSample(page);
  await drag(page, LEFTWARD);
  await expectPage(page, 2);
  await button(page, 'Next page').click();
  await expectPage(page, 3);
  await drag(page, LEFTWARD.toReversed());
  await expectPage(page, 2);
  await page.getByRole('group', { name: 'Manual' }).press('ArrowLeft');
  await expectPage(page, 1);
  await expect(button(page, 'Previous page')).toBeDisabled();
});

test('a pinch zooms, the zoomed page is drawn pixel for pixel, and a drag then pans', async ({
  page,
}) => {
  await openSample(page);
  const before = await drawnWidth(page);
  await drag(
    page,
    [
      [170, 400],
      [70, 400],
    ],
    [
      [220, 400],
      [320, 400],
    ]
  );
  expect(await drawnWidth(page)).toBeGreaterThan(before * 2.5);

  const density = () =>
    page
      .locator('canvas')
      .last()
      .evaluate((canvas) => canvas.width / canvas.getBoundingClientRect().width);
  await expect.poll(density).toBeCloseTo(1, 1);
  await drag(page, LEFTWARD);
  await expectPage(page, 1);
});

test('rotation keeps the page, which then fills the width', async ({ page }) => {
  await openSample(page);
  await goToPage(page, 57);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => drawnWidth(page)).toBeGreaterThan(840);
  await expectPage(page, 57);
});

test('go-to takes a printed number, refuses a page that is not there, and can be undone', async ({
  page,
}) => {
  await openSample(page);
  await goToPage(page, 121);
  await expect(shown(page, 'Enter a page from 1 to 120')).toBeVisible();
  await page.getByRole('textbox').fill('3-3');
  await page.keyboard.press('Enter');
  await expectPage(page, 19);
  await button(page, 'Page text').click();
  await expect(page.getByRole('dialog')).toContainText('Engine fire in flight');
  await page.keyboard.press('Escape');
  await button(page, 'Return to p. 1').click();
  await expectPage(page, 1);
});

test('a manual with no outline gets sections from the pilot', async ({ page }) => {
  await acceptNotice(page);
  await pickFile(page, 'plain.pdf', await textPdf(5));
  await goToPage(page, 4);
  await button(page, 'Sections').click();
  await button(page, 'Add section here').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Run-up');
  await button(page, 'Save').click();
  await button(page, 'Actions for Run-up').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill("Pilot's <checks>");
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await goToPage(page, 1);

  await button(page, 'Sections').click();
  await page.getByRole('button', { name: /^Pilot's <checks>/ }).click();
  await expectPage(page, 4);
  await button(page, 'Sections').click();
  await page.getByRole('button', { name: /^Actions for Pilot/ }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No sections yet')).toBeVisible();
});

test('a manual with no text warns that it looks scanned, and still draws', async ({ page }) => {
  await acceptNotice(page);
  await pickFile(page, 'scan.pdf', await onePagePdf('0 0 100 100 re f'));
  await expectPage(page, 1);
  await expect(
    shown(page, 'This manual looks scanned; search and Ask may miss content.')
  ).toBeVisible();
});

test('a missing file is named, and the manual stays', async ({ page }) => {
  await openSample(page);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('manuals', { recursive: true })
  );
  await page.reload();
  await expect(shown(page, 'This manual’s file is missing')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('library-row')).toBeVisible();
});
