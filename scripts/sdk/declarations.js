const IDENTIFIER = /^[A-Za-z_$][\w$]*$/;
const PRIMITIVES = { integer: 'number', number: 'number', string: 'string', boolean: 'boolean', null: 'null' };

const comment = (text) => (text ? `\n/** ${text.replaceAll('*/', '* /')} */\n` : '');
const union = (types) => [...new Set(types)].join(' | ');

/** The fields of the one object that a client method takes, as a schema. */
const inputOf = ({ params, querystring, body, headers, consumes }) => {
  const parts = [params, querystring, body].filter(Boolean);
  const properties = Object.assign({}, ...parts.map((part) => part.properties));
  if (headers?.properties['if-match']) properties.etag = { type: 'string', description: 'Sent as If-Match.' };
  if (consumes) properties.data = { declared: 'Blob | Uint8Array', description: consumes.join(', ') };
  const required = [...parts.flatMap((part) => part.required ?? []), ...(consumes ? ['data'] : [])];
  return { type: 'object', properties, required };
};

/**
 * Declares the API for editors.
 * @param {object[]} routes Fastify's route options
 * @param {Record<string, object>} named schemas that get a type of their own
 */
export const declare = (routes, named) => {
  const names = new Map(Object.entries(named).map(([name, schema]) => [JSON.stringify(schema), name]));
  const used = new Set();

  const objectType = ({ properties = {}, required = [], additionalProperties }) => {
    const fields = Object.entries(properties).map(([name, schema]) => {
      const key = IDENTIFIER.test(name) ? name : JSON.stringify(name);
      return `${comment(schema.description)}${key}${required.includes(name) ? '' : '?'}: ${typeOf(schema)};`;
    });
    if (additionalProperties)
      fields.push(`[name: string]: ${fields.length ? 'unknown' : typeOf(additionalProperties)};`);
    return fields.length > 0 ? `{${fields.join(' ')}}` : 'Record<string, unknown>';
  };

  const spellOut = (schema) => {
    const { declared, type, items, minItems, maxItems, format } = schema;
    const values = 'const' in Object(schema) ? [schema.const] : schema.enum;
    const choices = schema.oneOf ?? schema.anyOf;
    if (declared) return declared;
    if (values) return union(values.map((value) => JSON.stringify(value)));
    if (choices) return union(choices.map(typeOf));
    if (Array.isArray(type)) return union(type.map((one) => spellOut({ ...schema, type: one })));
    if (format === 'binary') return 'Uint8Array';
    if (type === 'object') return objectType(schema);
    if (type !== 'array') return PRIMITIVES[type] ?? 'unknown';
    return minItems === 2 && maxItems === 2 ? `[${typeOf(items)}, ${typeOf(items)}]` : `(${typeOf(items ?? {})})[]`;
  };

  const typeOf = (schema) => {
    const name = names.get(JSON.stringify(schema));
    if (name) used.add(name);
    return name ?? spellOut(schema);
  };

  const methodOf = ({ method, url, schema }) => {
    const input = inputOf(schema);
    const [status, answer] = Object.entries(schema.response ?? {}).find(([code]) => code.startsWith('2')) ?? [];
    const result = status === '204' ? 'void' : typeOf(answer?.content?.['application/json']?.schema ?? answer ?? {});
    const takes = `input${input.required.length > 0 ? '' : '?'}: ${objectType(input)}, options?: CallOptions`;
    const about = [`\`${method} ${url}\`.`, schema.summary].filter(Boolean).join(' ');
    return `${comment(about)}${schema.operationId}(${takes}): Promise<${result}>;`;
  };

  const methods = routes.map(methodOf);
  // Spelling one type out can add another to the set, which this loop then reaches.
  const types = [];
  for (const name of used) types.push(`export type ${name} = ${spellOut(named[name])};`);
  return `import type { CallOptions } from './index.js';

${types.sort().join('\n\n')}

export interface Operations {${methods.join('\n')}}

export declare const operations: Record<keyof Operations, { method: string; path: string }>;`;
};
