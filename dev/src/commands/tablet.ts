// `npm run tablet`: serves the demo to the local network, for a real tablet's browser and for Expo Go.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { renderUnicodeCompact } from 'uqr';
import { buildEverything } from '../build/everything';
import { serveToExpoGo } from '../build/expo';
import { built, root } from '../checkout';
import { Curable, runCommand } from '../curable';
import { firstPort, runDemo } from '../demo/run-demo';
import { chosenPorts } from '../stack/ports';

function addressOnNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal);
  const address = process.env.TABLET_HOST || found?.address;
  if (address) return address;
  throw new Curable("This computer is on no network. Join the tablet's Wi-Fi, or set TABLET_HOST.");
}

function invite(webUrl: string, expoUrl: string): void {
  console.log(`In the tablet's browser, open ${webUrl}
${renderUnicodeCompact(webUrl)}

In Expo Go, open ${expoUrl}
${renderUnicodeCompact(expoUrl)}

WARNING: nothing is encrypted, and anyone on this network can sign in as any family and read its
mail. Use a network that you trust, and invented details only.
`);
}

await runCommand(async () => {
  const host = addressOnNetwork();
  const expoPort = firstPort() + 6;
  await chosenPorts(firstPort(), host);
  await buildEverything();
  await runDemo({
    ...built,
    host,
    // Never the folder of `npm start`, whose families must not be open to the network.
    dataDir: join(process.env.DATA_DIR || join(root, '.data'), 'tablet'),
    onReady({ url }) {
      serveToExpoGo(host, expoPort, url);
      invite(url, `exp://${host}:${expoPort}`);
    },
  });
});
