import {plainNamer} from '@/rules/backup/recovery';
import {writeZip} from '@/tasks/backup/writeZip';
import type {MadeZip} from '@/types/backup';
import type {JobControl, Services} from '@/types/services';
import {JournalError} from '@/utils/errors';
import {readAhead} from '@/utils/readAhead';

import {salvage} from './salvage';
import {originalsOnDisk} from './strays';

/** A plain ZIP of every original on the device, named by whatever records can be read. */
export async function zipOriginals(
  services: Services,
  control: JobControl,
): Promise<MadeZip> {
  const {files, digests} = services;
  const nameFor = plainNamer(await salvage(services));
  const sources: {path: string; name: string; byteSize: number}[] = [];
  for (const path of await originalsOnDisk(services)) {
    sources.push({path, name: nameFor(path), byteSize: await files.size(path)});
  }
  if (sources.length === 0) throw new JournalError('noPhotos');
  const damaged: string[] = [];
  const zip = await writeZip(
    services,
    {
      kind: 'photos',
      sources,
      fill: add =>
        readAhead(
          sources,
          ({path}) =>
            files.read(path).catch(services.log.catcher('read original')),
          async (bytes, {name}) => {
            if (bytes) await add(name, bytes, await digests.crc32(bytes));
            else damaged.push(name);
          },
        ),
    },
    control,
  );
  return {
    ...zip,
    madeAt: services.clock.now(),
    photos: sources.length - damaged.length,
    damaged,
  };
}
