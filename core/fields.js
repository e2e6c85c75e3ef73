import { VaultError } from './errors.js';

/**
 * What is wrong with a form's values, as `[field, sentence]` pairs. A field without a value is not checked.
 * @param {Record<string, (value: any, values: object) => string | undefined>} rules for each field, what is wrong with it
 */
export const faultsOf = (rules, values) =>
  Object.entries(rules)
    .map(([field, faultOf]) => [field, values[field] != null && faultOf(values[field], values)])
    .filter(([, fault]) => fault);

/** @throws {VaultError} 400 for the first of `faultsOf`, with its `field` in the details */
export const checkFields = (rules, values) => {
  const [field, fault] = faultsOf(rules, values)[0] ?? [];
  if (fault) throw new VaultError(400, 'invalid_field', fault, { field });
};
