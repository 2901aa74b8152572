import {toByteArray} from 'base64-js';
import {
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
  WebMOutputFormat,
} from 'mediabunny';

import {LONGEST_FRAME_TICKS, TICKS_PER_SECOND} from '@/constants/limits';
import type {Bytes} from '@/types/services';
import type {EncodeJob, FramePixels, VideoFormat} from '@/types/video';
import {JournalError} from '@/utils/errors';

import {createMixer} from './mixer';

const CHUNK_BYTES = 1024 * 1024;
const REPORT_TICKS = 15;

async function frameOf(pixels: FramePixels): Promise<VideoFrame> {
  if (typeof pixels !== 'string') return pixels;
  const jpeg = new Blob([toByteArray(pixels) as Bytes]);
  const bitmap = await createImageBitmap(jpeg);
  const frame = new VideoFrame(bitmap, {timestamp: 0});
  bitmap.close();
  return frame;
}

async function addStills(
  source: VideoSampleSource,
  {spec, nextStill, reached}: EncodeJob,
): Promise<void> {
  const mix = createMixer(spec);
  let tick = 0;
  let reported = 0;

  async function show(
    frame: VideoFrame,
    length: number,
    afresh = false,
  ): Promise<void> {
    const sample = new VideoSample(frame);
    try {
      for (const end = tick + length; tick < end;) {
        const ticks = Math.min(LONGEST_FRAME_TICKS, end - tick);
        sample.setTimestamp(tick / TICKS_PER_SECOND);
        sample.setDuration(ticks / TICKS_PER_SECOND);
        // `false` would also forbid the regular key frames that seeking needs.
        const first = end - tick === length;
        await source.add(sample, afresh && first ? {keyFrame: true} : {});
        tick += ticks;
      }
    } finally {
      sample.close();
    }
    if (tick - reported >= REPORT_TICKS) await reached((reported = tick));
  }

  let under: VideoFrame | undefined;
  let over: VideoFrame | undefined;
  try {
    for (let still; (still = await nextStill());) {
      under?.close();
      under = over;
      over = await frameOf(still.pixels);
      if (under && still.entry) {
        for (const frame of mix(under, over, still.entry)) await show(frame, 1);
      }
      // Or the still would keep the coarseness of the last frame of its fade.
      await show(over.clone(), still.ticks, Boolean(still.entry));
    }
  } finally {
    under?.close();
    over?.close();
  }
}

/** The one encoder. It runs on WebCodecs: in the page, or in a phone's web view. */
export async function encodeVideo(job: EncodeJob): Promise<VideoFormat> {
  const {spec, write} = job;
  if (!isSecureContext) {
    throw new JournalError('insecurePage');
  }
  const {width, height, frameRate} = spec;
  const quality = new Quality({bitrate: spec.bitrate});
  const codec = await getFirstEncodableVideoCodec(['avc', 'vp9', 'vp8'], {
    width,
    height,
    quality,
    frameRate,
  });
  if (!codec) throw new JournalError('noCodec');

  const source = new VideoSampleSource({codec, quality});
  const output = new Output({
    // With its index at the end, the file never has to be held in memory.
    format:
      codec === 'avc'
        ? new Mp4OutputFormat({fastStart: false})
        : new WebMOutputFormat(),
    target: new StreamTarget(
      new WritableStream({write: ({data, position}) => write(data, position)}),
      {
        chunked: true,
        chunkSize: CHUNK_BYTES,
      },
    ),
  });
  output.addVideoTrack(source, {frameRate});

  try {
    await output.start();
    await addStills(source, job);
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => {});
    throw error;
  }
  return codec === 'avc' ? 'mp4' : 'webm';
}
