// A text's length as the server counts it: in code points, so that an emoji is not two letters.

export function lengthOf(text: string): number {
  return [...text].length;
}
