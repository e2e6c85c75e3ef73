import PropTypes from 'prop-types';
import { useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { Fault } from '../Fault';

/** What is wrong with a part of a `useForm` that is not a FormField. */
export const FormFault = ({ form, name }) => {
  const { errors } = useFormState({ control: form.control });

  return <Fault error={errors[name]} />;
};

FormFault.propTypes = { form: PropTypes.object.isRequired, name: PropTypes.string.isRequired };

/** Submits a `useForm`, under the refusal that none of its fields is to blame for. */
export const FormButton = ({ form, ...others }) => (
  <>
    <FormFault form={form} name="root" />
    <Button busy={form.busy} onPress={form.submit} {...others} />
  </>
);

FormButton.propTypes = { form: PropTypes.object.isRequired };
