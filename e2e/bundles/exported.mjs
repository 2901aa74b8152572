import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';

/** The files of the phones' export whose paths match. */
export const exported = pattern =>
  readdirSync('dist-phones', {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => resolve('dist-phones', path));
