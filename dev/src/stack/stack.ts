// The whole product on one machine: the real server, pointed by its settings at the painter and the stand-ins.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Built } from '../checkout';
import { startDevPainter } from '../painter';
import { startStandIns } from '../stand-ins/stand-ins';
import { chosenPorts, freePorts } from './ports';
import { ServerProcess, type Settings } from './server-process';

const loopback = '127.0.0.1';

export interface StackOptions extends Built {
  dataDir: string;
  /** The first port of the block. Without one, a free block is found. */
  port?: number;
  /** The address that the server and the stand-ins answer on. All else stays on loopback. */
  host?: string;
  /** Settings for the server and the painter, over the ones that the stack makes. */
  settings?: Settings;
  demoFamilies?: Parameters<typeof startStandIns>[0]['demoFamilies'];
}

export interface Addresses {
  url: string;
  standInsUrl: string;
}

export interface Stack extends Addresses {
  consoleUrl: string;
  metricsUrl: string;
  dataDir: string;
  server: ServerProcess;
  stop(): Promise<void>;
}

export async function startStack(options: StackOptions): Promise<Stack> {
  const { dataDir, webDir, port, host = loopback, settings, demoFamilies = [] } = options;
  const ports = await (port === undefined ? freePorts(host) : chosenPorts(port, host));
  const url = `http://${host}:${ports.server}`;
  const consoleUrl = `http://${loopback}:${ports.console}`;
  await mkdir(dataDir, { recursive: true });

  const painter = await startDevPainter({
    host: loopback,
    port: ports.painter,
    dataDir,
    env: { ...process.env, ...settings },
  });
  const standIns = await startStandIns({
    host,
    port: ports.standIns,
    smtpPort: ports.smtp,
    dataDir,
    serverUrl: url,
    consoleUrl,
    controlPainter: painter.control,
    demoFamilies,
  });
  const serverSettings = {
    HOST: host,
    PORT: String(ports.server),
    CONSOLE_PORT: String(ports.console),
    METRICS_PORT: String(ports.metrics),
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    ...(webDir && { WEB_DIR: webDir }),
    ...painter.settings,
    ...standIns.settings,
    ...settings,
  };
  const logFile = join(dataDir, 'server.log');
  const server = new ServerProcess(options.serverBinary, url, serverSettings, logFile);

  async function stop(): Promise<void> {
    await server.stop();
    await Promise.all([standIns.stop(), painter.stop()]);
  }
  await server.start().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return {
    url,
    standInsUrl: `http://${host}:${ports.standIns}`,
    consoleUrl,
    metricsUrl: `http://${loopback}:${ports.metrics}`,
    dataDir,
    server,
    stop,
  };
}
