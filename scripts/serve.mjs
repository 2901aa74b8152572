import {serveFolder} from './staticServer.mjs';

const {url} = await serveFolder('dist', Number(process.env.PORT ?? 8080));
console.log(`Serving dist/ at ${url}`);
