// Draws the icons and the splash mark, and synthesises the timer's beep.
import {writeFileSync} from 'node:fs';

import sharp from 'sharp';

const sprout = (scale, fill) => `
  <g transform="scale(${scale})" fill="${fill}">
    <rect x="-11" y="-150" width="22" height="150" rx="11"/>
    <path d="M0-118C-4-196 44-246 132-246 134-164 88-118 0-118Z"/>
    <path d="M0-72C2-134-38-174-108-174-110-110-72-72 0-72Z"/>
  </g>`;

const mark = `
  <g transform="translate(430 500) rotate(-9)">
    <rect x="-195" y="-260" width="390" height="520" rx="56" fill="#7BBFD4"/>
  </g>
  <g transform="translate(575 525) rotate(5)">
    <rect x="-195" y="-260" width="390" height="520" rx="56" fill="#191F28"
      stroke="#FFFFFF" stroke-width="16"/>
    <g transform="translate(-10 150)">${sprout(1.15, '#FFFFFF')}</g>
  </g>`;

const draw = (name, body, side = 1024) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${body}</svg>`,
    ),
  )
    .png({palette: true})
    .toFile(`assets/images/${name}.png`);

await draw('icon', `<rect width="1024" height="1024" fill="#D8E6E8"/>${mark}`);
await draw('mark', `<g transform="translate(154 154) scale(.7)">${mark}</g>`);
await sharp('assets/images/mark.png')
  .resize(400)
  .png({palette: true})
  .toFile('public/mark.png');
// Android keeps only a notification icon's outline, so it is white on nothing.
await draw(
  'notification',
  `<g transform="translate(44 88)">${sprout(0.325, '#FFFFFF')}</g>`,
  96,
);

const RATE_HZ = 22050;
const samples = Int16Array.from({length: RATE_HZ * 0.12}, (_, i) => {
  const fade = Math.min(1, i / 100, (RATE_HZ * 0.12 - i) / 600);
  return 26000 * fade * Math.sin((2 * Math.PI * 1320 * i) / RATE_HZ);
});
const header = Buffer.alloc(44);
header.write('RIFF....WAVEfmt ');
header.writeUInt32LE(36 + samples.byteLength, 4);
[16, 0x10001, RATE_HZ, RATE_HZ * 2, 0x100002].forEach((value, i) =>
  header.writeUInt32LE(value, 16 + i * 4),
);
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);
writeFileSync(
  'assets/sounds/beep.wav',
  Buffer.concat([header, Buffer.from(samples.buffer)]),
);
