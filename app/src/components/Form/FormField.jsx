import PropTypes from 'prop-types';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { GLYPHS, WORDS } from '../../modules';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

/** The Field `name` of a `useForm`. Enter goes to the field `next`, or else submits. A `secret` is hidden until asked for. */
export const FormField = ({ form, label, multiline = false, name, next, secret = false, ...others }) => {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [revealed, setRevealed] = useState(false);

  const enter = {
    enterKeyHint: next ? 'next' : 'go',
    onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
  };

  return (
    <Field
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      error={error?.message}
      label={label}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      secureTextEntry={secret && !revealed}
      trailing={
        secret && (
          <IconButton
            icon={revealed ? GLYPHS.hide : GLYPHS.show}
            label={revealed ? WORDS.form.hide(label) : WORDS.form.show(label)}
            onPress={() => setRevealed(!revealed)}
            variant="muted"
          />
        )
      }
      value={value}
      {...(multiline ? { multiline, rows: 4, textAlignVertical: 'top' } : enter)}
      {...others}
    />
  );
};

FormField.propTypes = {
  form: PropTypes.object.isRequired,
  label: PropTypes.string.isRequired,
  multiline: PropTypes.bool,
  name: PropTypes.string.isRequired,
  next: PropTypes.string,
  secret: PropTypes.bool,
};
