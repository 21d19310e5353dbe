// The message catalogue: every sentence that the app shows, one file for each feature.
import { common } from './en/common';
import { editor } from './en/editor';
import { sync } from './en/sync';
import { voice } from './en/voice';

export const t = {
  common,
  editor,
  sync,
  voice,
};
