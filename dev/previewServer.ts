import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { createConnectMiddleware } from 'metro';
import { createPreviewMetroConfig } from './metroConfig';

const HOST = '127.0.0.1';
const PROJECT_ROOT = path.resolve(__dirname, '..');

interface PreviewOptions {
  /** 0 picks a free port. */
  port: number;
  /** Serves the bundle without development checks. */
  isProduction: boolean;
}

interface PreviewServer {
  origin: string;
  close(): Promise<void>;
}

function servePackageDirectory(directory: string): express.Handler {
  return express.static(path.join(PROJECT_ROOT, 'node_modules', directory));
}

/** Serves the preview on loopback. Resolves once the first bundle has been built. */
export async function startPreviewServer({
  port,
  isProduction,
}: PreviewOptions): Promise<PreviewServer> {
  const bundlePath = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=false`;
  const metro = await createConnectMiddleware(createPreviewMetroConfig(PROJECT_ROOT));
  const server = express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/sql.js', servePackageDirectory('sql.js/dist'))
    .use('/fonts', servePackageDirectory('@fontsource-variable/inter/files'))
    .get('/app.js', (_request, response) => response.redirect(bundlePath))
    .use(metro.middleware)
    .listen(port, HOST);
  await once(server, 'listening');

  const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  const bundleResponse = await fetch(origin + bundlePath);
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) {
    throw new Error(`Bundling failed: ${JSON.parse(bundleText).message}`);
  }
  return {
    origin,
    close: () => {
      server.close();
      return metro.end();
    },
  };
}
