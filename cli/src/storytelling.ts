#!/usr/bin/env node
// The `storytelling` command of the installed package.
import { pathToFileURL } from 'node:url';
import { runServerWithPainter } from './own-painter';
import { packaged, runServer } from './programs';

const usage = `Usage: storytelling <command>

  demo      Try the product on this machine, with stand-ins and demo families
  serve     Run in production: the server, the web app and, without PAINTER_URLS, a painter
  painter   Run one painter alone
  doctor    Try each configured service
  backup    Back up the database and the pictures, also while serving
  restore   Put a backup in place
  staff     Add, remove or list moderators

Settings are environment variables. \`storytelling serve --help\` lists the server's.`;

const args = process.argv.slice(2);
const [command = 'help'] = args;
const wantsHelp = args.includes('--help') || args.includes('-h');

// A compose file or a .env file passes an unset name as an empty value.
for (const [name, value] of Object.entries(process.env)) {
  if (!value?.trim()) Reflect.deleteProperty(process.env, name);
}

if (['demo', 'painter'].includes(command) && !wantsHelp) {
  await import(pathToFileURL(packaged(`${command}.js`)).href);
} else if (['serve', 'doctor'].includes(command) && !wantsHelp && !process.env.PAINTER_URLS) {
  process.exitCode = await runServerWithPainter(args);
} else if (['serve', 'doctor', 'backup', 'restore', 'staff', '--version'].includes(command)) {
  process.exitCode = await runServer(args).exitCode;
} else {
  console.log(usage);
  process.exitCode = command === 'help' || wantsHelp ? 0 : 2;
}
