// A handle as people type it: in any case, with spaces around it or a leading @.
import { Handle } from '@storytelling/api/zod';
import * as z from 'zod';

export const TypedHandle = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^@\s*/, ''))
  .pipe(Handle);
