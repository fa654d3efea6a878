/** The folder that holds the manuals. Names are relative to it. */
export type FileStore = {
  /** Makes the folder and keeps it on the device. Called once, at launch. */
  prepare(): Promise<void>;
  freeBytes(): Promise<number>;
  list(): Promise<string[]>;
  /** Null when there is no such file. */
  size(fileName: string): Promise<number | null>;
  /** Does nothing when there is no such file. */
  remove(fileName: string): Promise<void>;
};

export type PickedFile = {
  name: string;
  /** Some Android document providers do not know it. */
  size: number | undefined;
  /** Puts the file into the store, without passing it through JavaScript. */
  saveAs(fileName: string, signal: AbortSignal): Promise<void>;
  /** Removes whatever the picker left behind. */
  release(): void;
};
