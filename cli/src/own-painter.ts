// Runs a server command with a painter of its own, for an operator who names none in PAINTER_URLS.
import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import { runPainter, runServer } from './programs';

export async function runServerWithPainter(args: string[]): Promise<number> {
  const port = process.env.PAINTER_PORT || String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const PAINTER_SECRET = randomBytes(32).toString('hex');
  const painter = runPainter({ PAINTER_HOST: '127.0.0.1', PAINTER_PORT: port, PAINTER_SECRET });

  let painterEnded = false;
  void painter.exitCode.then(() => (painterEnded = true));
  const listening = (): Promise<boolean> => fetch(`${url}/health`).then(Boolean, () => false);
  await pWaitFor(() => painterEnded || listening(), { interval: 50 });

  // The doctor names the server's missing settings too, so that one run shows the operator all of them.
  const server = runServer(painterEnded ? ['doctor'] : args, { PAINTER_URLS: url, PAINTER_SECRET });
  if (painterEnded) return (await server.exitCode) || 1;

  // Ending both lets the process supervisor start the pair afresh.
  const exitCode = await Promise.race([server.exitCode, painter.exitCode]);
  const serverExitCode = await server.stop();
  await painter.stop();
  return exitCode || serverExitCode;
}
