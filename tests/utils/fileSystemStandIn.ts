/** The part of expo-file-system that the app uses, over a temporary folder. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const SANDBOX = fs.mkdtempSync(join(tmpdir(), 'phone files '));

class Entry {
  protected path: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }

  get uri(): string {
    return pathToFileURL(this.path).href;
  }

  get name(): string {
    return basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size(): number {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  copy(to: File): Promise<void> {
    return fs.promises.copyFile(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }

  async move(to: File): Promise<void> {
    await fs.promises.rename(this.path, to.path);
    this.path = to.path;
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}): void {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list(): File[] {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(SANDBOX).href, 'Documents'),
  availableDiskSpace: 2 ** 33,
};

export async function readAsStringAsync(
  uri: string,
  { position, length }: { position: number; length: number }
): Promise<string> {
  const bytes = await fs.promises.readFile(fileURLToPath(uri));
  return bytes.toString('base64', position, position + length);
}
