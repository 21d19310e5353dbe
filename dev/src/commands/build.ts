// `npm run build`: builds the server and the web app.
import { buildEverything } from '../build/everything';
import { runCommand } from '../curable';

await runCommand(buildEverything);
