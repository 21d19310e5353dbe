// Turns a refusal's code into its sentence.
import { refusals } from './en/refusals';

const sentences = new Map<unknown, string>(Object.entries(refusals));

/** A newer server may send a code that this app has never heard of. */
export function refusalText(code: string | undefined): string {
  return sentences.get(code) ?? refusals.unknown;
}
