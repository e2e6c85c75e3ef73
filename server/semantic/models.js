import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

export const DEFAULT_MODEL = 'Xenova/all-MiniLM-L6-v2';

const WEIGHTS_FILES = { q8: 'onnx/model_quantized.onnx', fp32: 'onnx/model.onnx' };
/** These convert models for the library, with 8-bit weights. A model's own makers publish only full ones. */
const CONVERTERS = /^(Xenova|onnx-community)\//;
const HUB_NAME = /^\w[\w.-]*\/[\w.-]+$/;
const FINGERPRINT_LENGTH = 12;

const USUAL = { pooling: 'mean', queryPrefix: '', passagePrefix: '', maxTokens: 256, multilingual: false };

/** How a family of models was trained to be used, which its ONNX files do not say. Every match applies. */
const FAMILIES = [
  [/\be5\b/i, { queryPrefix: 'query: ', passagePrefix: 'passage: ', maxTokens: 512 }],
  [/\bbge\b.*\ben\b/i, { queryPrefix: 'Represent this sentence for searching relevant passages: ' }],
  [/\b(bge|granite)\b/i, { pooling: 'cls', maxTokens: 512 }],
  [/multilingual|\bm3\b/i, { multilingual: true }],
];

/** ONNX Runtime reports to its vendor unless this is set before it loads. */
export const silenceRuntime = () => {
  process.env.ORT_DISABLE_TELEMETRY = '1';
};

/** A folder can be given other weights under the same name. Weights that cannot be read fail later, with the cause. */
const fingerprint = async (file) => {
  const digest = createHash('sha256').setEncoding('hex');
  await pipeline(createReadStream(file), digest).catch(() => {});
  return digest.read()?.slice(0, FINGERPRINT_LENGTH);
};

const precisionIn = (folder) =>
  Object.keys(WEIGHTS_FILES).find((dtype) => existsSync(join(folder, WEIGHTS_FILES[dtype]))) ?? 'q8';

const precisionOnHub = (name) => (CONVERTERS.test(name) ? 'q8' : 'fp32');

/**
 * What is known of the configured model without loading it. Vectors are stored under its `id`.
 * @param {{ model?: string, modelCache: string }} settings `model` is a name on the Hugging Face hub, or a folder
 */
export const describeModel = async ({ model = DEFAULT_MODEL, modelCache }) => {
  const local = existsSync(model) || !HUB_NAME.test(model);
  const name = basename(model);
  const traits = FAMILIES.filter(([pattern]) => pattern.test(name)).map(([, family]) => family);
  const dtype = local ? precisionIn(model) : precisionOnHub(model);
  return Object.assign({ ...USUAL }, ...traits, {
    id: local ? `${name}@${await fingerprint(join(model, WEIGHTS_FILES[dtype]))}` : model,
    dtype,
    source: local ? resolve(model) : model,
    local,
    cacheFolder: modelCache,
  });
};
