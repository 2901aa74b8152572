import {findChromium} from '../../scripts/programs.mjs';

/** Chromium with a Y4M file as its camera, and none of its own traffic. */
export const chromiumOptions = (cameraFile, {deny = false} = {}) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
    `--use-fake-ui-for-media-stream${deny ? '=deny' : ''}`,
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ],
});
