import { execFileSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

import { getRangeEndingOn } from '../src/lib/dates';
import type { Report } from '../src/reports/kit/document';
import { VISIT_SECTIONS } from '../src/reports/visitOptions';
import { getToday } from '../src/services/clock.service';
import { saveRecord } from '../src/services/records.service';
import { createSnapshot } from '../src/services/reports/snapshot.service';
import { createVisitSummary } from '../src/services/reports/visitSummary.service';
import {
  createTestRuntime,
  type TestRuntime,
  type TestRuntimeOptions,
} from '../test/support/createTestRuntime';
import { addOverload, NOTE_WORDS } from '../test/support/reports';
import { openPreview, pressControl } from './support/preview';

const DISCLAIMER = 'not medical advice';
const PAPER_CASES = [
  { regionCode: 'US', paperName: 'letter' },
  { regionCode: 'GB', paperName: 'A4' },
];

function createRuntime(regionCode: string, scenario: TestRuntimeOptions['scenario']) {
  const runtime = createTestRuntime({ scenario });
  runtime.ports.device.regionCode = regionCode;
  return runtime;
}

function createFullSummary(runtime: TestRuntime) {
  return createVisitSummary(runtime, {
    range: getRangeEndingOn(getToday(runtime), 30),
    sections: VISIT_SECTIONS,
  });
}

function readPdf(path: string) {
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return {
    info: execFileSync('pdfinfo', [path], { encoding: 'utf8' }),
    pages: text.split('\f').slice(0, -1),
  };
}

async function printPdf(page: Page, { html }: Report) {
  const path = test.info().outputPath('report.pdf');
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  return readPdf(path);
}

/** Lays the report out at WebKit's print scale in a wide font, and returns the elements that overflow. */
async function listOverflows(page: Page, { html, paper }: Report) {
  await page.setContent(html);
  await page.addStyleTag({
    content: `.page { width: ${paper.width * 1.25}px; font-family: 'DejaVu Sans'; }`,
  });
  return page.evaluate((maxHeight) => {
    const isTooTall = (element: Element) => element.scrollHeight > maxHeight;
    const isTooWide = (element: Element) => element.scrollWidth > element.clientWidth + 1;
    return [...document.querySelectorAll('.page, .tile, .heading, td')]
      .filter((element) => isTooTall(element) || isTooWide(element))
      .map((element) => `${element.className}: ${element.textContent?.trim().slice(0, 80)}`);
  }, paper.height * 1.25);
}

for (const { regionCode, paperName } of PAPER_CASES) {
  test.describe(`on ${paperName} paper`, () => {
    for (const scenario of ['new-patient', 'pd-manual'] as const) {
      test(`the snapshot of ${scenario} is one page with the disclaimer`, async ({ page }) => {
        const { info, pages } = await printPdf(page, createSnapshot(createRuntime(regionCode, scenario)));

        expect(info).toContain(`(${paperName})`);
        expect(pages).toEqual([expect.stringContaining(DISCLAIMER)]);
      });
    }

    test('an overloaded snapshot is one page that says what it omits', async ({ page }) => {
      const runtime = createRuntime(regionCode, 'pd-manual');
      addOverload(runtime);

      const { pages } = await printPdf(page, createSnapshot(runtime));

      expect(pages).toEqual([expect.stringContaining(DISCLAIMER)]);
      expect(pages[0]).toMatch(/\d+ more not shown/);
    });

    test('an overloaded visit summary prints its computed pages and every word of a note', async ({
      page,
    }) => {
      const runtime = createRuntime(regionCode, 'clinic-hd');
      addOverload(runtime);
      const report = await createFullSummary(runtime);

      const { pages } = await printPdf(page, report);

      expect(pages).toEqual(Array(report.pageCount).fill(expect.stringContaining(DISCLAIMER)));
      expect(pages.join('').match(/word\d+/g)).toEqual(NOTE_WORDS);
    });

    for (const scenario of ['pd-cycler', 'home-hd'] as const) {
      test(`nothing of ${scenario} overflows in a wide font at the smaller print scale`, async ({ page }) => {
        const runtime = createRuntime(regionCode, scenario);
        expect(await listOverflows(page, await createFullSummary(runtime))).toEqual([]);

        addOverload(runtime);
        expect(await listOverflows(page, createSnapshot(runtime))).toEqual([]);
        expect(await listOverflows(page, await createFullSummary(runtime))).toEqual([]);
      });
    }
  });
}

test('each of 180 readings is printed once, under a repeated header', async ({ page }) => {
  const runtime = createRuntime('US', 'new-patient');
  const pressures = Array.from({ length: 180 }, (_, index) => {
    const takenAt = new Date(Date.UTC(2027, 0, 1, index)).toISOString();
    saveRecord(runtime, 'vitalReading', { takenAt, systolic: 100 + index, diastolic: 60, symptoms: [] });
    return `${100 + index}/60`;
  });

  const { pages } = await printPdf(page, await createFullSummary(runtime));

  const logPages = pages.flatMap((text) => text.split('Vital readings')[1] ?? []);
  expect(logPages.join('').match(/\d{3}\/60/g)).toEqual(pressures);
  for (const text of logPages) expect(text).toContain('Blood pressure, mmHg');
});

test('previews the snapshot and saves it under the patient’s name', async ({ page }) => {
  await openPreview(page, { path: '/reports', scenario: 'pd-manual' });
  await pressControl(page, 'Caregiver snapshot');
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Sam Carter' })).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Save')]);

  const path = test.info().outputPath('download.pdf');
  await download.saveAs(path);
  expect(download.suggestedFilename()).toBe('Caregiver snapshot - Sam Carter - 2027-01-12.pdf');
  expect(readPdf(path).pages).toHaveLength(1);
});
