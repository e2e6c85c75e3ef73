/** Building blocks for route schemas. */

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const uuid = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' };
export const dateTime = { type: 'string', format: 'date-time' };
export const binary = { type: 'string', format: 'binary' };
export const noContent = { 204: { type: 'null' } };

export const nullable = (schema) => ({ ...schema, type: [schema.type, 'null'] });
export const array = (items) => ({ type: 'array', items });

/** An object with the `required` fields, and perhaps the `optional` ones. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
});

/** The route parameters with these names. */
export const params = (...names) => object(Object.fromEntries(names.map((name) => [name, string])));
