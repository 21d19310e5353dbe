// Words to CLIP's token ids. Diffusion models publish a vocabulary and merges, but no tokenizer.json.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';

const TOKENS = 77;
const [START, END] = ['<|startoftext|>', '<|endoftext|>'];
const PIECES = String.raw`'s|'t|'re|'ve|'m|'ll|'d|\p{L}+|\p{N}|[^\s\p{L}\p{N}]+`;

export async function loadTokenizer(folder: string): Promise<(words: string) => Float32Array> {
  const read = (file: string) => readFile(join(folder, 'tokenizer', file), 'utf8');
  const vocab: Record<string, number> = JSON.parse(await read('vocab.json'));
  const merges = (await read('merges.txt')).trim().split(/\r?\n/).slice(1);
  const { pad_token: pad } = JSON.parse(await read('special_tokens_map.json'));

  const pretokenizers = [
    { type: 'Split', pattern: { Regex: PIECES }, behavior: 'Removed', invert: true },
    { type: 'ByteLevel', add_prefix_space: false },
  ];
  const tokenizer = new Tokenizer(
    {
      model: { type: 'BPE', vocab, merges, unk_token: END, end_of_word_suffix: '</w>' },
      normalizer: { type: 'Lowercase' },
      pre_tokenizer: { type: 'Sequence', pretokenizers },
      post_processor: null,
      decoder: null,
      added_tokens: [],
    },
    {},
  );

  return (words) => {
    const tokens = [START, ...tokenizer.tokenize(words).slice(0, TOKENS - 2), END];
    const token = (at: number): string => tokens[at] ?? pad.content ?? pad;
    return Float32Array.from({ length: TOKENS }, (_, at) => vocab[token(at)] ?? 0);
  };
}
