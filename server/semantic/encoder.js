import { fluencyOf } from './fluency.js';
import { silenceRuntime } from './models.js';
import { DECOYS, PROBES } from './probes.js';
import { dot, quantize, unit } from './vectors.js';
import { chunkNote, proseOf, sentencesOf, splitWindow } from '../../core/chunks.js';

const MAX_WIDTH = 1536;
/** The title and headings may take this much of the model's input. */
const CONTEXT_TOKENS = 48;
const CONTEXT_LENGTH = 400;
/** A sentence strays when it is less like the rest of its window than this, from 0 for unrelated to 1 for the same. */
const STRAY_LIKENESS = 0.75;
const STRAY_TOKENS = 7;
const STRAY_SHARE = 0.6;
const MOST_STRAYS = 6;

const average = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

/** Loads the library, which is slow and large, so the server does it only in worker threads. */
export const importTransformers = async (cacheFolder) => {
  silenceRuntime();
  const transformers = await import('@huggingface/transformers');
  Object.assign(transformers.env, { cacheDir: cacheFolder, logLevel: transformers.LogLevel.NONE });
  return transformers;
};

/** A note's chunks as `embedChunk` takes them. An empty note is still found by its title. */
export const chunksOf = ({ title, body }) => {
  const chunks = chunkNote(body);
  if (chunks.length === 0) chunks.push({ start: 0, text: '', windows: [{ start: 0, end: 0, headings: [] }] });
  return chunks.map((chunk) => ({ ...chunk, title: title.slice(0, CONTEXT_LENGTH) }));
};

/** The sum of the model's output for the tokens from `from` to `to`. */
const sumOf = ({ data, dims: [, length, width] }, from = 0, to = length) => {
  const sum = new Float32Array(width);
  for (let at = from * width; at < to * width; at += width) for (let i = 0; i < width; i += 1) sum[i] += data[at + i];
  return sum;
};

/**
 * The sentences that are about something else than their window, such as an aside or one line of a diary. The window's
 * vector all but loses them, so each is embedded alone too. The output for the window shows which they are.
 */
const straysOf = ({ context, sentences, tokens }, output, { unrelated }) => {
  const whole = sumOf(output);
  let next = 1 + context.length;
  const measured = sentences.flatMap((sentence) => {
    const { length } = sentence.tokens;
    next += length;
    if (length < STRAY_TOKENS || length > tokens.length * STRAY_SHARE) return [];
    const own = sumOf(output, next - length, next);
    const similarity = dot(unit(own), unit(whole.map((value, i) => value - own[i])));
    return { ...sentence, likeness: (similarity - unrelated) / (1 - unrelated) };
  });
  const strays = measured.filter(({ likeness }) => likeness < STRAY_LIKENESS);
  return strays.sort((a, b) => a.likeness - b.likeness).slice(0, MOST_STRAYS);
};

/**
 * Loads a model from `describeModel`, on one core. Texts go through it one by one, since with 8-bit weights a batch
 * would make a text's vector depend on the texts beside it.
 */
export const loadEncoder = async (model) => {
  const { AutoModel, AutoTokenizer, Tensor } = await importTransformers(model.cacheFolder);
  const where = { local_files_only: model.local };
  // The network comes first, because its errors name the cause and the tokenizer's do not.
  const network = await AutoModel.from_pretrained(model.source, {
    ...where,
    dtype: model.dtype,
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  });
  const tokenizer = await AutoTokenizer.from_pretrained(model.source, where);

  const tokensOf = (text) => tokenizer.encode(text, { add_special_tokens: false });
  /** A word in a script that the model lacks is one token, however long, and counts here as spelt out. */
  const countTokens = (word) => {
    const tokens = tokensOf(word);
    return tokens.includes(tokenizer.unk_token_id) ? word.length : tokens.length;
  };
  const [opening, closing] = tokenizer.encode('');
  const room = Math.min(model.maxTokens, tokenizer.model_max_length) - 2;

  const read = async (tokens) => {
    const ids = BigInt64Array.from([opening, ...tokens.slice(0, room), closing], BigInt);
    const row = (values) => new Tensor('int64', values, [1, ids.length]);
    return (await network({ input_ids: row(ids), attention_mask: row(ids.map(() => 1n)) })).last_hidden_state;
  };
  const vectorOf = (output) => unit(model.pooling === 'cls' ? sumOf(output, 0, 1) : sumOf(output));
  const embed = async (tokens) => vectorOf(await read(tokens));
  const embedQuestion = (text) => embed(tokensOf(model.queryPrefix + text));

  /** A window with the tokens that stand for it, split further wherever the model would stop reading. */
  const fit = (title, text, window) => {
    const prose = ({ start, end }) => proseOf(text.slice(start, end));
    const ranges = sentencesOf(text, window);
    const first = ranges.slice(0, 2).map(prose);
    const above = window.headings.map(proseOf).filter((heading) => heading !== title && !first.includes(heading));
    const caption = [model.passagePrefix + title, ...above].join('\n').slice(0, CONTEXT_LENGTH);
    const context = tokensOf(caption).slice(0, CONTEXT_TOKENS);
    const sentences = ranges.map((range) => ({ ...range, tokens: tokensOf(` ${prose(range)}`) }));
    const tokens = [context, ...sentences.map((sentence) => sentence.tokens)].flat();

    const parts = tokens.length > room ? splitWindow(text, window, Math.ceil(tokens.length / room)) : [];
    if (parts.length > 1) return parts.flatMap((part) => fit(title, text, part));
    return [{ ...window, caption, context, sentences, tokens }];
  };
  const windowsOf = ({ title, text, windows }) => windows.flatMap((window) => fit(title, text, window));

  return {
    chunksOf,
    windowsOf,

    /** A query's vector, and the model's `fluency` in its language, from 0 to 1. */
    async embedQuery(text) {
      return { vector: await embedQuestion(text), fluency: model.multilingual ? 1 : fluencyOf(text, countTokens) };
    },

    /**
     * A chunk from `chunksOf` as window ranges and their vectors end to end.
     * @param {{ unrelated: number }} scale from `measure`
     */
    async embedChunk(chunk, scale) {
      const embedded = [];
      for (const window of windowsOf(chunk)) {
        const output = await read(window.tokens);
        embedded.push({ ...window, vector: vectorOf(output) });
        // Only a model that is trained on the mean of its output says anything by a part of it.
        for (const stray of model.pooling === 'mean' ? straysOf(window, output, scale) : []) {
          embedded.push({ ...stray, vector: await embed([...window.context, ...stray.tokens]) });
        }
      }
      return {
        windows: embedded.map(({ start, end }) => [start, end]),
        vector: Buffer.concat(embedded.map(({ vector }) => quantize(vector))),
      };
    },

    /**
     * The model's width, its usual similarity between a question and an `unrelated` or a `related` note, and the
     * vectors of the `decoys`.
     */
    async measure() {
      const pairs = [];
      for (const [question, note] of PROBES) {
        pairs.push([await embedQuestion(question), await embed(tokensOf(model.passagePrefix + note))]);
      }
      const decoys = [];
      for (const decoy of DECOYS) decoys.push(await embedQuestion(decoy));
      const width = pairs[0][0].length;
      if (width > MAX_WIDTH) throw new Error(`Its vectors are ${width} wide, and at most ${MAX_WIDTH} are stored.`);
      const others = ([question], at) =>
        pairs.filter((_, other) => other !== at).map(([, note]) => dot(question, note));
      return {
        width,
        decoys,
        unrelated: average(pairs.flatMap(others)),
        related: average(pairs.map(([question, note]) => dot(question, note))),
      };
    },
  };
};
