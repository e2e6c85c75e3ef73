import { faultsOf } from 'markdown-vault/core/fields.js';
import { useForm as useFields } from 'react-hook-form';

import { useTask } from './useTask';
import { messageOf } from '../modules';

/**
 * A react-hook-form for FormField and FormButton, with `submit()` and `busy`. What `onSubmit` throws is shown beside
 * the field that it names, or else above the button.
 * @param {object} options
 * @param {object} options.initial
 * @param {object} options.rules by field, as core declares them for the server too
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 * @param {Record<string, string>} [options.blames] the field at fault, by the code of a refusal that names none
 */
export const useForm = ({ blames = {}, initial, onSubmit, rules }) => {
  const form = useFields({
    defaultValues: initial,
    resolver: (values) => ({
      errors: Object.fromEntries(faultsOf(rules, values).map(([field, message]) => [field, { message }])),
      values,
    }),
  });

  const send = (values) =>
    onSubmit(values).catch((error) => {
      const field = error.details?.field ?? blames[error.code];
      form.setError(field in rules ? field : 'root', { message: messageOf(error) }, { shouldFocus: true });
    });

  const { busy, run } = useTask(() => form.handleSubmit(send)());

  return { ...form, busy, submit: run };
};
