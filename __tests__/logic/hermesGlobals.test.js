import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createContext, runInContext} from 'node:vm';

import {buildSync} from 'esbuild';
import JSZip from 'jszip';
import sharp from 'sharp';

import {connectionTo, openSqlite} from '../support/sqlite';
import {sha256} from '../support/testDevice';

// A bare context has the language and nothing else. This takes away the parts
// that Hermes lacks, and adds what React Native and Expo install.
const AS_HERMES = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics']) delete globalThis[name];
  for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];
  delete Array.prototype.toSorted;
  globalThis.window = globalThis.self = globalThis.global = globalThis;
  globalThis.navigator = {product: 'ReactNative'};
  globalThis.process = {env: {NODE_ENV: 'production'}};
  globalThis.Blob = class Blob {
    constructor() { throw new Error('React Native cannot make a Blob from bytes'); }
  };
  globalThis.TextEncoder = class TextEncoder {
    encode(text) { return Uint8Array.from(unescape(encodeURIComponent(text)), c => c.charCodeAt(0)); }
  };`;

const bundle = (path, globalName) =>
  buildSync({
    entryPoints: [path],
    bundle: true,
    alias: {'@': process.cwd()},
    write: false,
    globalName,
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    logLevel: 'error',
  }).outputFiles[0].text;

const grey = () =>
  sharp({create: {width: 40, height: 30, channels: 3, background: '#888'}});
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="2024-03-15T09:00:00"/></rdf:RDF></x:xmpmeta>`;

test('import, reminders, backup, restore and sharing need no global that Hermes lacks', async () => {
  const context = createContext({
    setTimeout,
    clearTimeout,
    setImmediate,
    queueMicrotask,
    AbortController,
    URL,
    atob,
    btoa,
    structuredClone,
  });
  const scripts = [
    AS_HERMES,
    readFileSync('node_modules/expo/virtual/streams.js', 'utf8'),
    bundle('node_modules/expo/src/winter/TextDecoder.ts', 'expoText'),
    'globalThis.TextDecoder = expoText.TextDecoder',
    bundle('__tests__/support/hermesScenario.js', 'scenario'),
  ];
  scripts.forEach(script => runInContext(script, context));

  const outcome = await context.scenario.run({
    connection: connectionTo(openSqlite()),
    sha256: async bytes => sha256(bytes),
    newId: randomUUID,
    jpegs: [
      await grey()
        .withExif({IFD2: {DateTimeOriginal: '2024:03:01 09:00:00'}})
        .jpeg()
        .toBuffer(),
      await grey().withXmp(XMP).jpeg().toBuffer(),
    ],
    deflated: async zip =>
      (await JSZip.loadAsync(Buffer.from(zip))).generateAsync({
        type: 'nodebuffer',
        compression: 'DEFLATE',
      }),
  });
  expect(outcome).toEqual({
    added: 2,
    restored: [2, 2, 2, 2],
    shared: '수염-🧔-day-15.jpg',
    reminded: true,
  });
});
