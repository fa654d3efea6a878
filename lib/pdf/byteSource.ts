/** A file that is read a range at a time, and never whole. */
export type ByteSource = {
  size: number;
  read: (begin: number, end: number) => Promise<Uint8Array>;
};

export function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (begin, end) => new Uint8Array(await blob.slice(begin, end).arrayBuffer()),
  };
}
