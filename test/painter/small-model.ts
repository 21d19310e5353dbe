// A diffusion model small enough to reason about, in the published ONNX layout. It knows two words,
// and a correct sampler makes it paint "forest" plain green and "beach" plain yellow.

const COLORS = { forest: [-1, 1, -1], beach: [1, 1, -1] };
const [FLOAT, INT32, INT64] = [1, 6, 7];

export const SCHEDULE = {
  beta_schedule: 'scaled_linear',
  beta_start: 0.00085,
  beta_end: 0.012,
  num_train_timesteps: 1000,
};

const varint = (n) => (n < 128 ? [n] : [(n & 127) | 128, ...varint(n >> 7)]);

/** A protobuf message from values by field number, as onnx.proto gives them. */
function message(fields) {
  const encoded = Object.entries(fields).flatMap(([field, values]) =>
    [values].flat().flatMap((value) => {
      if (typeof value === 'number') return [...varint(+field << 3), ...varint(value)];
      const bytes = Buffer.from(value);
      return [...varint((+field << 3) | 2), ...varint(bytes.length), ...bytes];
    }),
  );
  return Buffer.from(encoded);
}

const floats = (dims, numbers) => ({ 1: dims, 2: FLOAT, 9: Float32Array.from(numbers).buffer });
const ints = (...n) => ({ 1: n.length, 2: INT64, 9: BigInt64Array.from(n, BigInt).buffer });

/** Each line is "output Operator input…", and the last one's output is the network's. */
function network(inputs, weights, lines) {
  const nodes = lines.map((line) => line.split(' '));
  const port = ([name, type]) => message({ 1: name, 2: message({ 1: message({ 1: type }) }) });
  const graph = message({
    1: nodes.map(([output, operator, ...from]) => message({ 1: from, 2: output, 4: operator })),
    2: 'small',
    5: Object.entries(weights).map(([name, tensor]) => message({ ...tensor, 8: name })),
    11: Object.entries(inputs).map(port),
    12: port([nodes.at(-1)[0], FLOAT]),
  });
  return message({ 1: 8, 7: graph, 8: message({ 2: 14 }) });
}

export function smallModel() {
  const merges = [
    'f o',
    'fo r',
    'for e',
    'fore s',
    'fores t</w>',
    'b e',
    'be a',
    'bea c',
    'beac h</w>',
  ];
  const tokens = ['<|startoftext|>', '<|endoftext|>', 'forest</w>', 'beach</w>'];
  tokens.push(...new Set(merges.flatMap((pair) => pair.split(' '))));
  const meanings = tokens.map((token) => COLORS[token.replace('</w>', '')] ?? [0, 0, 0]);

  const [first, last] = [Math.sqrt(SCHEDULE.beta_start), Math.sqrt(SCHEDULE.beta_end)];
  let alpha = 1;
  const alphas = Array.from({ length: 1000 }, (_, t) => {
    return (alpha *= 1 - (first + ((last - first) * t) / 999) ** 2);
  });

  return {
    'scheduler/scheduler_config.json': JSON.stringify(SCHEDULE),
    'tokenizer/vocab.json': JSON.stringify(Object.fromEntries(tokens.map((it, id) => [it, id]))),
    'tokenizer/merges.txt': ['#version: 0.2', ...merges].join('\n'),
    'tokenizer/special_tokens_map.json': JSON.stringify({ pad_token: '<|endoftext|>' }),
    'text_encoder/model.onnx': network(
      { input_ids: INT32 },
      {
        meanings: floats(
          [tokens.length, 4],
          meanings.flatMap((rgb) => [...rgb.map((it) => it * 0.18215), 0]),
        ),
      },
      ['last_hidden_state Gather meanings input_ids'],
    ),
    'unet/model.onnx': network(
      { sample: FLOAT, timestep: INT64, encoder_hidden_states: FLOAT, timestep_cond: FLOAT },
      {
        signals: floats([1000], alphas.map(Math.sqrt)),
        spreads: floats(
          [1000],
          alphas.map((it) => Math.sqrt(1 - it)),
        ),
        wordAxis: ints(1),
        shape: ints(1, 4, 1, 1),
      },
      [
        'sum ReduceSum encoder_hidden_states wordAxis',
        'clean Reshape sum shape',
        'signal Gather signals timestep',
        'spread Gather spreads timestep',
        'picture Mul clean signal',
        'rest Sub sample picture',
        'out_sample Div rest spread',
      ],
    ),
    'vae_decoder/model.onnx': network(
      { latent_sample: FLOAT },
      { from: ints(0), to: ints(3), axis: ints(1), scales: floats([4], [1, 1, 8, 8]) },
      ['rgb Slice latent_sample from to axis', 'sample Resize rgb  scales'],
    ),
  };
}
