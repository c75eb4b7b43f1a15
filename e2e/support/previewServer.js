import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import serveFiles from 'serve-handler';
import {exportBundles} from '../../scripts/expoCommand';

/**
 * Builds the preview for production, serves it on the loopback address and sets PREVIEW_URL.
 * When PREVIEW_URL already names a running preview, that one is used. Returns the function that stops the server.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'turcica-preview-'));
  await exportBundles(outputDirectory, ['--platform', 'web']);
  const server = createServer((request, response) => serveFiles(request, response, {public: outputDirectory}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return async () => {
    server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
