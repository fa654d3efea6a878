/** A kill, a full disk and Cancel, at every statement and file operation of import and delete. */
import Sqlite from 'better-sqlite3';

import { prepareDatabase, type Sql } from '@/lib/db/database';
import { listManuals, updateManual } from '@/modules/library/data/manuals';
import { openSearch } from '@/modules/search/data/manualSearch';
import type { ExtractedPage } from '@/schemas/page.schema';
import type { NodeEdges } from '@/scripts/nodeEdges';
import { pageLine } from '@/tests/factories/pdf';

import { completeManual, isIndexWhole } from '../data/importManual';
import { measureStorage, recoverStorage, removeManual } from '../data/storage';
import type { Extractor } from '../logic/extraction';
import { buildPageText } from '../logic/text/pageText';

import * as test from './workspace';

const PAGES = 6;
const FILE = Buffer.from('%PDF-');
const DISK_FULL = new Error('database or disk is full');

function page(pageNo: number): ExtractedPage {
  const run = { str: pageLine(pageNo), transform: [12, 0, 0, 12, 72, 500], width: 220, height: 12 };
  const frame = { transform: [1, 0, 0, -1, 0, 842], width: 595, height: 842 };
  const text = buildPageText([{ ...run, fontName: 'F1', hasEOL: false, dir: 'ltr' }], frame);
  return { ...text, pageNo, label: null };
}

/** pdf.js has no part in these faults, and starting it for each would take minutes. */
const extractInPairs: Extractor = async ({ fromPage }, listener) => {
  await listener.onOpen({ pageCount: PAGES, outline: [{ title: 'Limits', pageNo: 2, level: 0 }] });
  for (let first = fromPage; first < PAGES; first += 2) {
    await listener.onPages([page(first), page(first + 1)]);
  }
  return null;
};

type Device = {
  edges: NodeEdges;
  /** Called before each step from now on, with its number. It fails the step by throwing. */
  onStep(fault: (step: number) => void): void;
  steps(): number;
  relaunch(): Promise<void>;
};

async function newDevice(): Promise<Device> {
  const { files, pick, isAwake } = await test.freshEdges();
  const sqlite = new Sqlite(':memory:');
  let count = 0;
  let fault: (step: number) => void = () => undefined;
  const step =
    <Args extends unknown[], Value>(act: (...args: Args) => Value | Promise<Value>) =>
    async (...args: Args): Promise<Value> => {
      fault((count += 1));
      return await act(...args);
    };
  const connection = {
    exec: step((script: string) => void sqlite.exec(script)),
    run: step((text: string, params: unknown[] = []) => void sqlite.prepare(text).run(params)),
    all: step((text: string, params: unknown[] = []) => sqlite.prepare(text).all(params)),
  } as Sql;
  const edges: NodeEdges = {
    database: await prepareDatabase(connection),
    files: { ...files, size: step(files.size), remove: step(files.remove) },
    extract: jest.fn(extractInPairs),
    isAwake,
    pick: async (path) => {
      const picked = await pick(path);
      return { ...picked, saveAs: step(picked.saveAs) };
    },
  };
  const onStep: Device['onStep'] = (next) => {
    count = 0;
    fault = next;
  };
  return {
    edges,
    onStep,
    steps: () => count,
    async relaunch() {
      onStep(() => undefined);
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      await recoverStorage(edges);
    },
  };
}

const FAULTS = {
  'a kill': (at: number) => (step: number) => {
    if (step >= at) throw new Error('The process is gone');
  },
  'a failed write': (at: number) => (step: number) => {
    if (step === at) throw DISK_FULL;
  },
};

async function importedDevice(): Promise<Device> {
  const device = await newDevice();
  await test.importBytes(device.edges, FILE);
  return device;
}

/** Runs `act` once for each of its steps, on a new device each time. */
async function atEveryStep(
  makeDevice: () => Promise<Device>,
  act: (device: Device) => Promise<unknown>,
  trial: (device: Device, at: number) => Promise<void>
): Promise<void> {
  const rehearsal = await makeDevice();
  rehearsal.onStep(() => undefined);
  await act(rehearsal);
  expect(rehearsal.steps()).toBeGreaterThan(2);
  for (let at = 1; at <= rehearsal.steps(); at += 1) await trial(await makeDevice(), at);
}

/** Asserts that the manual is whole, or is once finished from its last saved page, or is gone. */
async function stateAfterLaunch(device: Device): Promise<'whole' | 'unfinished' | 'nothing'> {
  const { edges } = device;
  await device.relaunch();
  const [manual] = await listManuals(edges.database);
  if (!manual) return test.expectNothingLeft(edges).then(() => 'nothing');
  expect(manual.status).not.toBe('importing');
  if (!isIndexWhole(manual)) {
    const saved = manual.textVersion ? (await test.pageTexts(edges.database)).length : 0;
    jest.mocked(edges.extract).mockClear();
    expect(await completeManual(edges, manual, test.UNWATCHED)).toBeNull();
    const starts = jest.mocked(edges.extract).mock.calls.map(([job]) => job.fromPage);
    expect(starts).toEqual(saved < PAGES ? [saved + 1] : []);
  }
  expect(await test.dump(edges.database)).toEqual(await wholeManual);
  expect(await edges.files.list()).toEqual([manual.fileName]);
  return isIndexWhole(manual) ? 'whole' : 'unfinished';
}

const wholeManual = importedDevice().then(({ edges }) => test.dump(edges.database));
const importing = ({ edges }: Device): Promise<unknown> => test.importBytes(edges, FILE);
const deleting = ({ edges }: Device): Promise<unknown> => removeManual(edges, test.ID);

jest.setTimeout(60_000);

describe.each(Object.entries(FAULTS))('%s', (_name, faultAt) => {
  async function statesAfter(
    makeDevice: () => Promise<Device>,
    act: (device: Device) => Promise<unknown>
  ): Promise<string[]> {
    const states = new Set<string>();
    await atEveryStep(makeDevice, act, async (device, at) => {
      device.onStep(faultAt(at));
      await act(device).catch(() => undefined);
      states.add(await stateAfterLaunch(device));
    });
    return [...states];
  }

  it('at any step of an import leaves nothing, or a manual that Retry finishes', async () => {
    expect(await statesAfter(newDevice, importing)).toEqual(['nothing', 'unfinished']);
  });

  it('at any step of a deletion leaves the whole manual or nothing', async () => {
    expect(await statesAfter(importedDevice, deleting)).toEqual(['whole', 'nothing']);
  });

  it.each(['textVersion', 'indexVersion'])(
    'while an old %s is redone loses nothing',
    async (key) => {
      const outdated = async (): Promise<Device> => {
        const device = await importedDevice();
        await updateManual(device.edges.database, test.ID, { [key]: 0 });
        return device;
      };
      const redoing = async ({ edges }: Device): Promise<unknown> =>
        completeManual(edges, await test.onlyManual(edges.database), test.UNWATCHED);
      expect(await statesAfter(outdated, redoing)).toEqual(['unfinished']);
    }
  );
});

it('names a full disk at any step of an import', async () => {
  await atEveryStep(newDevice, importing, async (device, at) => {
    device.onStep(FAULTS['a failed write'](at));
    expect(await importing(device)).toBe('noSpace');
  });
});

it('leaves nothing after Cancel at any step, without a relaunch', async () => {
  await atEveryStep(newDevice, importing, async (device, at) => {
    const cancel = new AbortController();
    device.onStep((step) => void (step === at && cancel.abort()));
    await test.importBytes(device.edges, FILE, { ...test.UNWATCHED, signal: cancel.signal });
    await deleting(device);
    await test.expectNothingLeft(device.edges);
  });
});

it("redoes old text and keeps the pilot's place, title and sections", async () => {
  const { edges } = await importedDevice();
  const own = { title: 'Club trainer', lastPage: 4 };
  await updateManual(edges.database, test.ID, { ...own, textVersion: 0 });
  await edges.database.exec("UPDATE pages SET text = 'old'; UPDATE sections SET title = 'Mine'");

  await completeManual(edges, await test.onlyManual(edges.database), test.UNWATCHED);

  expect(await test.dump(edges.database)).toMatchObject({
    manuals: [own],
    sections: [{ title: 'Mine' }],
  });
  const { results } = await openSearch(edges.database, test.ID).search('rudder');
  expect(results).toHaveLength(PAGES);
});

it('keeps old text when the file that would replace it is missing', async () => {
  const { edges } = await importedDevice();
  const manual = { ...(await test.onlyManual(edges.database)), textVersion: 0 };
  await edges.files.remove(manual.fileName);
  expect(await completeManual(edges, manual, test.UNWATCHED)).toBe('fileMissing');
  expect(await test.pageTexts(edges.database)).toHaveLength(PAGES);
});

it("gives a deleted manual's database space back", async () => {
  const { edges } = await newDevice();
  const empty = await measureStorage(edges);
  await test.importBytes(edges, FILE);
  await edges.database.exec('UPDATE pages SET text = hex(zeroblob(100000))');
  expect(await measureStorage(edges)).toBeGreaterThan(empty + 1_000_000);
  await removeManual(edges, test.ID);
  expect(await measureStorage(edges)).toBe(empty);
});
