/** Usage: `npm run dev -- [--port N]`. */
import { parseArgs } from 'node:util';
import { startPreviewServer } from './previewServer';

const { values } = parseArgs({ options: { port: { type: 'string', default: '5173' } } });

console.log('Bundling. The first run takes about a minute.');
startPreviewServer({ port: Number(values.port), isProduction: false }).then(
  ({ origin }) => console.log(`Preview: ${origin}/`),
  (error: Error) => {
    console.error(`The preview could not start. ${error.message}`);
    process.exit(1);
  },
);
