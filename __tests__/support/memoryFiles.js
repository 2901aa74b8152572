import {joinBytes} from '@/utils/bytes';

/** The Files contract over a Map of path to bytes. */
export function memoryFiles(disk) {
  const under = folder =>
    [...disk.keys()].filter(path => path.startsWith(`${folder}/`));
  const read = async path => {
    if (!disk.has(path)) throw new Error(`No such file: ${path}`);
    return disk.get(path).slice();
  };
  return {
    prepare: async () => {},
    read,
    write: async (path, bytes) => void disk.set(path, Uint8Array.from(bytes)),
    async openReader(path) {
      const bytes = await read(path);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async openWriter(path) {
      disk.set(path, new Uint8Array());
      return {
        async write(bytes, position = disk.get(path).length) {
          const old = disk.get(path);
          const growth = Math.max(0, position + bytes.length - old.length);
          const grown = joinBytes([old, new Uint8Array(growth)]);
          grown.set(bytes, position);
          disk.set(path, grown);
        },
        close: async () => {},
      };
    },
    size: async path => disk.get(path)?.length ?? 0,
    modifiedAt: async path => disk.get(path).modifiedAt ?? null,
    list: async folder => under(folder),
    async move(from, to) {
      if (disk.has(to)) throw new Error(`Already exists: ${to}`);
      disk.set(to, await read(from));
      disk.delete(from);
    },
    remove: async path =>
      [path, ...under(path)].forEach(each => disk.delete(each)),
    uri: async path => `memory:${path}`,
    releaseUri() {},
    freeBytes: async () => null,
  };
}
