// The block of ports that one stack listens on.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { Curable } from '../curable';

const offsets = { server: 0, standIns: 1, console: 2, metrics: 3, painter: 4, smtp: 5 };
export type Ports = Record<keyof typeof offsets, number>;

function portsFrom(first: number): Ports {
  const entries = Object.entries(offsets).map(([name, offset]) => [name, first + offset]);
  return Object.fromEntries(entries) as Ports;
}

async function occupy(port: number, host: string): Promise<Server | undefined> {
  const server = createServer().listen(port, host).unref();
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

async function firstTaken(ports: Ports, host: string): Promise<number | undefined> {
  for (const port of Object.values(ports)) {
    const server = await occupy(port, host);
    if (!server) return port;
    await once(server.close(), 'close');
  }
  return undefined;
}

export async function chosenPorts(first: number, host: string): Promise<Ports> {
  if (!Number.isInteger(first) || first < 1 || first > 65_526) {
    throw new Curable('PORT must be a whole number from 1 to 65526.');
  }
  const ports = portsFrom(first);
  const taken = await firstTaken(ports, host);
  if (taken) {
    throw new Curable(
      `Port ${taken} is taken. Stop what is using it, or set another first port, such as PORT=${first + 10}.`,
    );
  }
  return ports;
}

/** A block below the ports that systems hand to outgoing connections, so it stays free across restarts. */
export async function freePorts(host: string): Promise<Ports> {
  for (;;) {
    const first = randomInt(1_100, 3_200) * 10;
    const ports = portsFrom(first);
    // The block's last port is held until exit, which keeps parallel test processes apart.
    if ((await occupy(first + 9, host)) && !(await firstTaken(ports, host))) return ports;
  }
}
