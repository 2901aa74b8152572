import {toByteArray} from 'base64-js';
import {create} from 'zustand';

import {ENCODER_PATIENCE_S} from '@/constants/video';
import type {Bytes} from '@/types/services';
import type {EncoderBridge, VideoFormat, VideoTools} from '@/types/video';
import {Cancelled, JournalError, stopIfCancelled} from '@/utils/errors';

/** The job that EncoderHost should mount the encoder's page for. */
export const useEncoderJob = create<{
  job: (EncoderBridge & {id: number}) | null;
}>(() => ({job: null}));

let lastId = 0;

export const encode: VideoTools['encode'] = (
  {spec, nextStill, reached, write},
  signal,
) => {
  const id = ++lastId;
  let watch: ReturnType<typeof setInterval> | undefined;
  return new Promise<VideoFormat>((resolve, reject) => {
    stopIfCancelled(signal);
    signal.addEventListener('abort', () => reject(new Cancelled()));

    // Beats are counted, not the clock, so time spent suspended is not silence.
    let silentSeconds = 0;
    let answering = 0;
    watch = setInterval(() => {
      if (answering === 0 && ++silentSeconds >= ENCODER_PATIENCE_S)
        reject(new JournalError('encoderSilent'));
    }, 1000);

    async function answer<T>(work: Promise<T>): Promise<T> {
      answering++;
      try {
        return await work;
      } catch (error) {
        // Errors cross the bridge as bare text, so the job fails from this side.
        reject(error);
        throw error;
      } finally {
        answering--;
        silentSeconds = 0;
      }
    }

    useEncoderJob.setState({
      job: {
        id,
        spec,
        nextStill: () => answer(nextStill()),
        reached: ticks => answer(reached(ticks)),
        write: (base64, position) =>
          answer(write(toByteArray(base64) as Bytes, position)),
        finish: async format => resolve(format),
        fail: async (code, detail) =>
          reject(new JournalError(code, {cause: detail})),
      },
    });
  }).finally(() => {
    clearInterval(watch);
    if (useEncoderJob.getState().job?.id === id)
      useEncoderJob.setState({job: null});
  });
};
