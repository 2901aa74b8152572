import {execFileSync} from 'node:child_process';

import {pixelsOf} from './pictures.mjs';
import {button, download, expect, press} from './test.mjs';

/** Starts a render, and gives the file that Save then downloads. */
export async function render(page, start = 'Render') {
  await press(page, start);
  await expect(button(page, 'Share')).toBeVisible({timeout: 90_000});
  return download(page, 'Save');
}

/** What ffprobe finds in a video: an independent reader of what the app wrote. */
export function probeVideo(path) {
  const {streams, format, packets} = JSON.parse(
    execFileSync('ffprobe', [
      '-v',
      'error',
      '-of',
      'json',
      '-show_streams',
      '-show_format',
      '-show_entries',
      'packet=pts_time,flags',
      path,
    ]),
  );
  const seconds = Number(format.duration);
  const starts = [
    ...packets.map(packet => Number(packet.pts_time)).sort((a, b) => a - b),
    seconds,
  ];
  const gaps = starts.slice(1).map((start, index) => start - starts[index]);
  const {codec_name: codec, width, height} = streams[0];
  return {
    codec,
    width,
    height,
    seconds,
    keyFrameSeconds: packets
      .filter(({flags}) => flags.startsWith('K'))
      .map(packet => Number(packet.pts_time)),
    longestFrame: Math.max(...gaps),
    shortestFrame: Math.min(...gaps),
  };
}

export const frameAt = (path, seconds) =>
  pixelsOf(
    execFileSync(
      'ffmpeg',
      [
        '-v',
        'error',
        '-ss',
        `${seconds}`,
        '-i',
        path,
        '-frames:v',
        '1',
        '-c:v',
        'png',
        '-f',
        'image2pipe',
        '-',
      ],
      {maxBuffer: 1e8},
    ),
  );
