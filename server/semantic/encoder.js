import { silenceRuntime } from './models.js';
import { PROBES } from './probes.js';
import { dot, quantize, unit } from './vectors.js';
import { proseOf, splitWindow } from '../../core/chunks.js';

const MAX_WIDTH = 1536;
/** The title and headings may take this much of the model's input. */
const CONTEXT_TOKENS = 48;
const CONTEXT_LENGTH = 400;

const average = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

/** An English model takes English at about four characters a token, German at three, and Chinese one by one. */
const fluencyOf = (charactersPerToken) => Math.min(1, Math.max(0, (charactersPerToken - 1) / 3));

/** Loads the library, which is slow and large, so the server does it only in worker threads. */
export const importTransformers = async (cacheFolder) => {
  silenceRuntime();
  const transformers = await import('@huggingface/transformers');
  Object.assign(transformers.env, { cacheDir: cacheFolder, logLevel: transformers.LogLevel.NONE });
  return transformers;
};

/**
 * Loads a model from `describeModel`, with 8-bit weights on one core. Texts go through it one by one: on a CPU a batch
 * is no faster, and it would make a text's vector depend on the texts beside it.
 */
export const loadEncoder = async (model) => {
  const { AutoModel, AutoTokenizer, Tensor } = await importTransformers(model.cacheFolder);
  const where = { local_files_only: model.local };
  const tokenizer = await AutoTokenizer.from_pretrained(model.source, where);
  const network = await AutoModel.from_pretrained(model.source, {
    ...where,
    dtype: 'q8',
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  });

  const tokensOf = (text) => tokenizer.encode(text, { add_special_tokens: false });
  const [opening, closing] = tokenizer.encode('');
  const room = Math.min(model.maxTokens, tokenizer.model_max_length) - 2;

  const embed = async (tokens) => {
    const ids = BigInt64Array.from([opening, ...tokens.slice(0, room), closing], BigInt);
    const row = (values) => new Tensor('int64', values, [1, ids.length]);
    const output = await network({ input_ids: row(ids), attention_mask: row(ids.map(() => 1n)) });
    const { data, dims } = output.last_hidden_state;
    const sum = new Float32Array(dims[2]);
    const end = model.pooling === 'cls' ? sum.length : data.length;
    for (let at = 0; at < end; at += sum.length) for (let i = 0; i < sum.length; i += 1) sum[i] += data[at + i];
    return unit(sum);
  };
  const embedQuestion = (text) => embed(tokensOf(model.queryPrefix + text));

  /** Each window with the tokens that stand for it, split further wherever the model would stop reading. */
  const fit = (title, text, window) => {
    const prose = proseOf(text.slice(window.start, window.end));
    const above = window.headings.map(proseOf).filter((heading) => heading !== title && !prose.startsWith(heading));
    const context = tokensOf([model.passagePrefix + title, ...above].join('\n').slice(0, CONTEXT_LENGTH));
    const tokens = [...context.slice(0, CONTEXT_TOKENS), ...tokensOf(prose)];
    const parts = tokens.length > room ? splitWindow(text, window, Math.ceil(tokens.length / room)) : [];
    return parts.length > 1 ? parts.flatMap((part) => fit(title, text, part)) : [{ ...window, tokens }];
  };
  const windowsOf = ({ title, text, windows }) => windows.flatMap((window) => fit(title, text, window));

  return {
    windowsOf,
    decode: (tokens) => tokenizer.decode(tokens),

    /** A query's vector, and the model's `fluency` in its language, from 0 to 1. */
    async embedQuery(text) {
      const fluency = model.multilingual ? 1 : fluencyOf(text.length / (tokensOf(text).length || 1));
      return { vector: await embedQuestion(text), fluency };
    },

    /** A chunk from `chunkNote`, with its note's `title`, as window ranges and their vectors end to end. */
    async embedChunk(chunk) {
      const windows = windowsOf(chunk);
      const vectors = [];
      for (const { tokens } of windows) vectors.push(quantize(await embed(tokens)));
      return { windows: windows.map(({ start, end }) => [start, end]), vector: Buffer.concat(vectors) };
    },

    /** The model's width, and its usual similarity between a question and an `unrelated` or a `related` note. */
    async measure() {
      const pairs = [];
      for (const [question, note] of PROBES) {
        pairs.push([await embedQuestion(question), await embed(tokensOf(model.passagePrefix + note))]);
      }
      const width = pairs[0][0].length;
      if (width > MAX_WIDTH) throw new Error(`Its vectors are ${width} wide, and at most ${MAX_WIDTH} are stored.`);
      const others = ([question], at) =>
        pairs.filter((_, other) => other !== at).map(([, note]) => dot(question, note));
      return {
        width,
        unrelated: average(pairs.flatMap(others)),
        related: average(pairs.map(([question, note]) => dot(question, note))),
      };
    },
  };
};
