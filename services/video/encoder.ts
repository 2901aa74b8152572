import {toByteArray} from 'base64-js';
import {create} from 'zustand';

import type {Bytes} from '@/types/services';
import type {EncoderBridge, VideoFormat, VideoTools} from '@/types/video';
import {Cancelled, JournalError} from '@/utils/errors';

/** The job that EncoderHost should mount the encoder's page for. */
export const useEncoderJob = create<{
  job: (EncoderBridge & {id: number}) | null;
}>(() => ({job: null}));

let lastId = 0;

export const encode: VideoTools['encode'] = (
  {spec, nextFrame, write},
  signal,
) => {
  const id = ++lastId;
  return new Promise<VideoFormat>((resolve, reject) => {
    // Errors cross the bridge as bare text, so the job fails from this side.
    const failJob = (error: unknown): never => {
      reject(error);
      throw error;
    };
    signal.addEventListener('abort', () => reject(new Cancelled()));
    useEncoderJob.setState({
      job: {
        id,
        spec,
        nextFrame: () => nextFrame().catch(failJob),
        write: (base64, position) =>
          write(toByteArray(base64) as Bytes, position).catch(failJob),
        finish: async format => resolve(format),
        fail: async (code, detail) =>
          reject(new JournalError(code, {cause: detail})),
      },
    });
  }).finally(() => {
    if (id === lastId) useEncoderJob.setState({job: null});
  });
};
