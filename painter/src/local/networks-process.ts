// The child process that holds the networks. It ends with its parent, or on any fault.
import { on } from 'node:events';
import { join } from 'node:path';
import type * as Onnx from 'onnxruntime-common';
import { NETWORKS } from './model-files';
import { type Network, type Numbers, type RunNetwork, RUNTIME } from './networks';

const [folder = '', threads] = process.argv.slice(2);
const tell = (message: 'ready' | Numbers) => process.send?.(message);

// Exports of one model disagree on whether token ids and timesteps are floats or integers.
function tensor({ Tensor }: typeof Onnx, type: string, { data, dims }: Numbers): Onnx.Tensor {
  if (type === 'int64') return new Tensor(BigInt64Array.from(data, BigInt), dims);
  return type === 'int32' ? new Tensor(Int32Array.from(data), dims) : new Tensor(data, dims);
}

async function serve(onnx: typeof Onnx): Promise<void> {
  const sessions = {} as Record<Network, Onnx.InferenceSession>;
  for (const network of NETWORKS) {
    sessions[network] = await onnx.InferenceSession.create(join(folder, network, 'model.onnx'), {
      intraOpNumThreads: Number(threads),
    });
  }
  tell('ready');

  for await (const [call] of on(process, 'message')) {
    const [network, inputs] = call as Parameters<RunNetwork>;
    const session = sessions[network];
    const feeds = session.inputMetadata.flatMap((input) => {
      const given = inputs[input.name];
      return given && input.isTensor ? [[input.name, tensor(onnx, input.type, given)]] : [];
    });
    const outputs = await session.run(Object.fromEntries(feeds), session.outputNames.slice(0, 1));
    for (const { data, dims } of Object.values(outputs)) tell({ data: data as Float32Array, dims });
  }
}

await serve(await import(RUNTIME));
