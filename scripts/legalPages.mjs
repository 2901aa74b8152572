// Writes the app's privacy policy and terms as web pages, for the store listings.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {createElement as tag} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const {contact, ...pages} = readJson(
  new URL('../constants/legal.json', import.meta.url),
);
const {name: appName, extra} = readJson('app.json').expo;
const folder = process.argv[2] ?? 'dist/legal';

const missing = Object.keys(extra.publisher).filter(
  field => !extra.publisher[field],
);
if (missing.length > 0) {
  console.error(`Fill in extra.publisher in app.json: ${missing.join(', ')}.`);
  process.exit(1);
}

const section = ({heading, paragraphs, link}) => [
  tag('h2', null, heading),
  ...paragraphs.map(paragraph => tag('p', null, paragraph)),
  link && tag('p', null, tag('a', {href: link.url}, link.label)),
];

const page = ({title, summary, sections}) =>
  tag(
    'html',
    {lang: 'en'},
    tag(
      'head',
      null,
      tag('meta', {charSet: 'utf-8'}),
      tag('meta', {name: 'viewport', content: 'width=device-width'}),
      tag('title', null, `${appName}: ${title}`),
    ),
    tag(
      'body',
      {
        style: {
          font: '1rem/1.5 system-ui',
          maxWidth: '40rem',
          margin: 'auto',
          padding: '1.5rem',
        },
      },
      tag('h1', null, `${appName}: ${title}`),
      tag('p', null, summary),
      ...[...sections, contact].flatMap(section),
      ...Object.values(extra.publisher).map(line => tag('p', null, line)),
    ),
  );

mkdirSync(folder, {recursive: true});
for (const [name, content] of Object.entries(pages)) {
  const path = join(folder, `${name}.html`);
  writeFileSync(path, `<!doctype html>${renderToStaticMarkup(page(content))}`);
  console.log(path);
}
