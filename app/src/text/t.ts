// The message catalogue: every sentence that the app shows, one file for each feature.
import { account } from './en/account';
import { approvals } from './en/approvals';
import { book } from './en/book';
import { children } from './en/children';
import { character } from './en/character';
import { common } from './en/common';
import { drawing } from './en/drawing';
import { editor } from './en/editor';
import { family } from './en/family';
import { illustrate } from './en/illustrate';
import { oversight } from './en/oversight';
import { reader } from './en/reader';
import { sharing } from './en/sharing';
import { stories } from './en/stories';
import { subscription } from './en/subscription';
import { sync } from './en/sync';
import { voice } from './en/voice';
import { welcome } from './en/welcome';
import { writingHelp } from './en/writing-help';

export const t = {
  account,
  character,
  approvals,
  book,
  children,
  common,
  drawing,
  editor,
  family,
  illustrate,
  oversight,
  reader,
  sharing,
  stories,
  subscription,
  sync,
  voice,
  welcome,
  writingHelp,
};
