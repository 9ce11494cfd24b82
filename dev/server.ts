/**
 * Serves the browser preview on loopback.
 * Usage: `npm run dev -- [--port N] [--production]`. Port 0 picks a free port.
 */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import { createConnectMiddleware } from 'metro';
import { createPreviewMetroConfig } from './metroConfig';

const HOST = '127.0.0.1';
const PROJECT_ROOT = path.resolve(__dirname, '..');

function servePackageDirectory(directory: string): express.Handler {
  return express.static(path.join(PROJECT_ROOT, 'node_modules', directory));
}

async function startServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      production: { type: 'boolean', default: false },
    },
  });
  const bundlePath = `/dev/index.bundle?platform=web&dev=${!options.production}&minify=false`;
  const metro = await createConnectMiddleware(createPreviewMetroConfig(PROJECT_ROOT));

  const server = express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/sql.js', servePackageDirectory('sql.js/dist'))
    .use('/fonts', servePackageDirectory('@fontsource-variable/inter/files'))
    .get('/app.js', (_request, response) => response.redirect(bundlePath))
    .use(metro.middleware)
    .listen(Number(options.port), HOST);
  await once(server, 'listening');

  const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  console.log('Bundling. The first run takes about a minute.');
  const bundleResponse = await fetch(origin + bundlePath);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) {
    console.error(`Bundling failed: ${JSON.parse(bundleText).message}`);
  }
  console.log(`Preview: ${origin}/`);
}

startServer().catch((error: Error) => {
  console.error(`The preview server could not start: ${error.message}`);
  process.exit(1);
});
