// How each image service reads a request and words its errors, from its documentation and source.

export interface Received {
  route: string;
  fields: Record<string, unknown>;
  references: Buffer[];
}

export interface Fault {
  status: 400 | 401 | 404 | 429 | 500;
  message: string;
  type: string;
  code?: string;
}

interface Dialect {
  model: string;
  key?: string;
  routes: string[];
  errorBody(fault: Fault): unknown;
  /** What the service objects to in a request for a picture, if anything. */
  objection?(fields: Received['fields']): Fault | undefined;
  answersWithLink?(fields: Received['fields']): boolean;
}

const OPENAI_MODEL = 'gpt-image-2.6-flare';
const OPENAI_FIELDS = ['model', 'prompt', 'n', 'size', 'quality', 'output_format', 'moderation'];

function openAiObjection(fields: Received['fields']): Fault | undefined {
  const unknown = Object.keys(fields).find((name) => !OPENAI_FIELDS.includes(name));
  if (unknown) {
    const message = `Unknown parameter: '${unknown}'.`;
    return { status: 400, type: 'invalid_request_error', code: 'unknown_parameter', message };
  }
  const [width = 0, height = 0] = String(fields.size).split('x').map(Number);
  const sizeFits = width % 16 === 0 && height % 16 === 0 && width * height >= 655_360;
  if (sizeFits && fields.model === OPENAI_MODEL) return undefined;
  // The same type as a refusal: only the code tells them apart.
  const type = 'image_generation_user_error';
  return { status: 400, type, code: 'invalid_value', message: 'Invalid size or model.' };
}

export const DIALECTS: Record<'openai' | 'sdcpp' | 'localai', Dialect> = {
  openai: {
    model: OPENAI_MODEL,
    key: 'stand-in-key',
    routes: ['images/generations', 'images/edits', 'moderations'],
    errorBody: ({ message, type, code = null }) => ({
      error: { message, type, param: null, code },
    }),
    objection: openAiObjection,
  },
  sdcpp: {
    model: 'sd-cpp-local',
    routes: ['images/generations', 'images/edits'],
    errorBody: ({ message }) => ({ error: message }),
  },
  localai: {
    model: 'flux.2-klein-4b',
    routes: ['images/generations'],
    errorBody: ({ message, status }) => ({ error: { code: status, message, type: '' } }),
    answersWithLink: (fields) => fields.response_format !== 'b64_json',
  },
};
