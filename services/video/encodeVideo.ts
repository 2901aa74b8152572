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

const CHUNK_BYTES = 1024 * 1024;

async function sampleOf(
  pixels: FramePixels,
  {width, height}: Size,
): Promise<VideoSample> {
  if (typeof pixels !== 'string') {
    const frame = new VideoFrame(pixels, {
      format: 'RGBX',
      codedWidth: width,
      codedHeight: height,
      timestamp: 0,
    });
    return new VideoSample(frame);
  }
  const bitmap = await createImageBitmap(
    new Blob([toByteArray(pixels) as Bytes]),
  );
  const sample = new VideoSample(bitmap, {timestamp: 0});
  bitmap.close();
  return sample;
}

/** The one encoder. It runs on WebCodecs: in the page, or in a phone's web view. */
export async function encodeVideo({
  spec,
  nextFrame,
  write,
}: EncodeJob): Promise<VideoFormat> {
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
    let tick = 0;
    for (let frame; (frame = await nextFrame());) {
      const sample = await sampleOf(frame.pixels, spec);
      try {
        for (const end = tick + frame.ticks; tick < end;) {
          const ticks = Math.min(LONGEST_FRAME_TICKS, end - tick);
          sample.setTimestamp(tick / TICKS_PER_SECOND);
          sample.setDuration(ticks / TICKS_PER_SECOND);
          await source.add(sample);
          tick += ticks;
        }
      } finally {
        sample.close();
      }
    }
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => {});
    throw error;
  }
  return codec === 'avc' ? 'mp4' : 'webm';
}
