/**
 * Counts a device's writes. At the chosen one it either kills the app, so that
 * no later write lands, or fills the disk, so that only removals still work.
 */
export function createFaults() {
  const faults = {steps: 0, at: Infinity, kind: 'kill', struck: false};

  faults.arm = (kind, at) =>
    Object.assign(faults, {kind, at, steps: 0, struck: false});

  /** `half` does the part of the write that lands before the fault. */
  faults.guard =
    (write, {frees = () => false, half} = {}) =>
    async (...args) => {
      if (faults.steps++ === faults.at) {
        faults.struck = true;
        await half?.(...args);
      }
      if (faults.struck && faults.kind === 'kill') throw new Error('Killed');
      if (faults.struck && !frees(...args)) throw new Error('ENOSPC');
      return write(...args);
    };

  return faults;
}

const firstHalf = bytes => bytes.subarray(0, bytes.length >> 1);

export const faultyFiles = (files, {guard}) => ({
  ...files,
  write: guard(files.write, {
    half: (path, bytes) => files.write(path, firstHalf(bytes)),
  }),
  move: guard(files.move),
  remove: guard(files.remove, {frees: () => true}),
  openWriter: guard(async path => {
    const writer = await files.openWriter(path);
    const half = (bytes, position) => writer.write(firstHalf(bytes), position);
    return {...writer, write: guard(writer.write, {half})};
  }),
});

export const faultyConnection = (connection, {guard}) => ({
  ...connection,
  script: guard(connection.script, {frees: source => source !== 'COMMIT'}),
  run: guard(connection.run),
});
