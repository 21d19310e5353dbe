import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '@storytelling/dev/checkout';
import { signInEveryone } from '@storytelling/dev/demo/seed';
import { demoStories } from '@storytelling/dev/demo/stories';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { answers } from '@storytelling/dev/stack/answers';
import { freePorts } from '@storytelling/dev/stack/ports';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../support/scratch-folder';

test(
  'npm start finishes the demo after a kill and a failing painter, and stops on SIGTERM',
  { timeout: 400_000 },
  async () => {
    const ports = await freePorts('127.0.0.1');
    const [url, standInsUrl] = [ports.server, ports.standIns].map(
      (port) => `http://127.0.0.1:${port}`,
    );
    const dataDir = await scratchFolder();
    const env = { PORT: String(ports.server), DATA_DIR: dataDir, PAINTER: 'art' };
    function npmStart() {
      const demo = execa('npm', ['start'], { cwd: root, env, detached: true, reject: false });
      onTestFinished(() => void demo.kill());
      return demo;
    }
    const until = (holds) => expect.poll(holds, { timeout: 200_000 }).toBe(true);
    const seeded = (step) => until(() => existsSync(join(dataDir, 'demo-steps', step)));

    const first = npmStart();
    await until(() => answers(`${url}/health`));
    await ok(new Caller(standInsUrl).post('/control/painter', { mode: 'fail' }));
    await seeded('comments');
    expect((await npmStart()).stderr).toContain(`Port ${ports.server} is taken`);
    first.kill();
    await first;

    const killed = npmStart();
    await seeded(demoStories[0].manuscript.id);
    process.kill(-killed.pid, 'SIGKILL');
    await until(async () => !(await answers(`${url}/health`)));

    const last = npmStart();
    await seeded('everything');
    const named = await signInEveryone({ url, standInsUrl });
    for (const { author, manuscript } of demoStories) {
      const { pages } = await ok(named(author).get(`/stories/${manuscript.id}`));
      expect(pages.map(({ text, image }) => image && text)).toEqual(manuscript.pages);
    }
    const { badges } = await ok(named('Mia').family.parent.get('/parent/dashboard'));
    expect(badges).toEqual({
      approvals: 1,
      friendRequests: 1,
      comments: 1,
      children: 2,
      subscription: 0,
    });

    last.kill();
    await last;
    expect(await Promise.all([url, standInsUrl].map(answers))).toEqual([false, false]);
  },
);
