import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';

import { DayInput } from './DayInput';
import { Button, FormButton, FormFault, FormField, Text } from '../../../components';
import { useDiscardGuard, useForm } from '../../../contexts';
import { WORDS } from '../../../modules';
import { LINK_RULES, termsOf } from '../modules/linkTerms';
import { style } from '../Share.style';

export const LinkForm = ({ isShown, onCancel, onCreate }) => {
  const form = useForm({
    initial: { lastDay: '', maxViews: '', password: '' },
    onSubmit: (values) => onCreate(termsOf(values)),
    rules: LINK_RULES,
  });
  const { field: lastDay } = useController({ control: form.control, name: 'lastDay' });
  useDiscardGuard(form.formState.isDirty && isShown);

  const optional = { form, placeholder: WORDS.links.none };

  return (
    <>
      <FormField
        {...optional}
        autoComplete="new-password"
        label={WORDS.links.password}
        name="password"
        next="maxViews"
        secret
      />
      <FormField {...optional} inputMode="numeric" label={WORDS.links.maxViews} name="maxViews" />
      <View style={style.day}>
        <Text aria-hidden bold size="caption">
          {WORDS.links.expires}
        </Text>
        <DayInput label={WORDS.links.expires} onChange={lastDay.onChange} value={lastDay.value} />
        <FormFault form={form} name="lastDay" />
      </View>
      <FormButton form={form}>{WORDS.links.create}</FormButton>
      {onCancel && (
        <Button onPress={onCancel} small variant="plain">
          {WORDS.cancel}
        </Button>
      )}
    </>
  );
};

LinkForm.propTypes = {
  isShown: PropTypes.bool.isRequired,
  onCancel: PropTypes.func,
  onCreate: PropTypes.func.isRequired,
};
