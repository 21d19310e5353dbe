import { readdir } from 'node:fs/promises';
import { root } from '@storytelling/dev/checkout';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { scratchFolder } from '../support/scratch-folder';

const hosts = {
  computer: { name: `story-pc-${process.pid}`, address: '192.168.77.1' },
  tablet: { name: `story-tab-${process.pid}`, address: '192.168.77.2' },
};

const ip = (line) => execa('ip', line.split(' '));
const on = ({ name }, command, options?) =>
  execa('ip', ['netns', 'exec', name, ...command], { cwd: root, ...options });

/** Two network namespaces joined by one cable, with no route to anywhere else. */
async function connectHosts() {
  for (const { name } of Object.values(hosts)) {
    await ip(`netns add ${name}`);
    onTestFinished(() => ip(`netns delete ${name}`));
  }
  await ip(
    `-n ${hosts.computer.name} link add cable type veth peer name cable netns ${hosts.tablet.name}`,
  );
  for (const { name, address } of Object.values(hosts)) {
    await ip(`-n ${name} address add ${address}/30 dev cable`);
    for (const link of ['lo', 'cable']) await ip(`-n ${name} link set ${link} up`);
  }
}

test(
  'npm run tablet serves another host over plain HTTP',
  { timeout: 600_000 },
  async ({ skip }) => {
    skip(
      process.getuid?.() !== 0 || !which.sync('ip', { nothrow: true }),
      'Network namespaces need root and iproute2.',
    );
    await connectHosts();
    const dataDir = await scratchFolder();
    const demo = on(hosts.computer, ['npm', 'run', 'tablet'], {
      env: { PORT: '8080', DATA_DIR: dataDir, NODE_ENV: undefined },
      reject: false,
    });
    onTestFinished(async () => {
      demo.kill();
      await demo;
    });
    let printed = '';
    for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (text) => (printed += text));
    await expect.poll(() => printed, { timeout: 300_000 }).toContain('Waiting on http');
    expect(printed).toContain('WARNING');
    expect(printed).toContain(`exp://${hosts.computer.address}:8086`);
    expect(await readdir(dataDir)).toEqual(['tablet']);

    const visit = [
      process.execPath,
      '--import',
      'tsx',
      'test/deep/visit-from-tablet.ts',
      hosts.computer.address,
    ];
    const { stdout } = await on(hosts.tablet, visit);
    expect(JSON.parse(stdout)).toEqual({ secureContext: false, expoGo: true, console: false });
  },
);
