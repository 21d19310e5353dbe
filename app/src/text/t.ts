// The message catalogue: every sentence that the app shows, one file for each feature.
import { common } from './en/common';
import { editor } from './en/editor';
import { sync } from './en/sync';
import { book } from './en/book';
import { drawing } from './en/drawing';
import { reader } from './en/reader';
import { voice } from './en/voice';
import { writingHelp } from './en/writing-help';

export const t = {
  common,
  editor,
  sync,
  book,
  drawing,
  reader,
  voice,
  writingHelp,
};
