// A stand-in for the model hub, serving one model's files.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../support/scratch-folder';

export async function hubWith(files) {
  const hub = { asked: [], cutShort: '', open: Promise.resolve(), settings: {} };
  const server = createServer(async (request, response) => {
    await hub.open;
    const name = request.url.replace('/tests/small/resolve/main/', '');
    const from = Number(request.headers.range?.match(/\d+/)?.[0] ?? 0);
    hub.asked.push({ name, from });
    if (!files[name]) return response.writeHead(404).end();
    const bytes = Buffer.from(files[name]).subarray(from);
    response.writeHead(from ? 206 : 200, { 'content-length': bytes.length });
    if (name === hub.cutShort) response.write(bytes.subarray(0, bytes.length / 2));
    else response.end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const MODEL_DIR = await scratchFolder();
  onTestFinished(() => server.close().closeAllConnections());
  const HF_ENDPOINT = `http://127.0.0.1:${server.address().port}`;
  hub.settings = {
    PAINTER: 'local',
    LOCAL_MODEL: 'tests/small',
    LOCAL_THREADS: '2',
    MODEL_DIR,
    HF_ENDPOINT,
  };
  return hub;
}
