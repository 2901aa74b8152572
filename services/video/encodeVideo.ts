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
import type {Size} from '@/types/geometry';
import type {Bytes} from '@/types/services';
import type {EncodeJob, FramePixels, VideoFormat} from '@/types/video';
import {JournalError} from '@/utils/errors';

import {createMixer, type StillImage} from './mixer';

const CHUNK_BYTES = 1024 * 1024;
const REPORT_TICKS = 15;

async function imageOf(
  pixels: FramePixels,
  {width, height}: Size,
): Promise<StillImage> {
  return typeof pixels === 'string'
    ? createImageBitmap(new Blob([toByteArray(pixels) as Bytes]))
    : new VideoFrame(pixels, {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        timestamp: 0,
      });
}

async function addStills(
  source: VideoSampleSource,
  {spec, nextStill, reached}: EncodeJob,
): Promise<void> {
  const mix = createMixer(spec);
  let tick = 0;
  let reported = 0;

  async function show(frame: VideoFrame, length: number): Promise<void> {
    const sample = new VideoSample(frame);
    try {
      for (const end = tick + length; tick < end;) {
        const ticks = Math.min(LONGEST_FRAME_TICKS, end - tick);
        sample.setTimestamp(tick / TICKS_PER_SECOND);
        sample.setDuration(ticks / TICKS_PER_SECOND);
        await source.add(sample);
        tick += ticks;
      }
    } finally {
      sample.close();
    }
    if (tick - reported >= REPORT_TICKS) await reached((reported = tick));
  }

  let under: StillImage | undefined;
  let over: StillImage | undefined;
  try {
    for (let still; (still = await nextStill());) {
      under?.close();
      under = over;
      over = await imageOf(still.pixels, spec);
      if (under && still.entry) {
        for (const step of still.entry.steps)
          await show(mix(under, over, still.entry.effect, step), 1);
      }
      await show(new VideoFrame(over, {timestamp: 0}), still.ticks);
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
