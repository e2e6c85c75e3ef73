import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Banner, Button, Text } from '../../../components';
import { useApp, useDialogs, useLoad, useTask, useToast } from '../../../contexts';
import { GLYPHS, messageOf, WORDS } from '../../../modules';
import { style } from '../Upgrade.style';

/** Changes the plan, or says who can. Until the server has said which, it is taken to allow the change. */
export const PlanActions = ({ plan }) => {
  const navigation = useNavigation();
  const { billing, user } = useApp();
  const { confirm } = useDialogs();
  const { toast } = useToast();
  const { data: isSelfService = true } = useLoad(billing.isSelfService);
  const [last, setLast] = useState();

  const { busy, error, run } = useTask(async (action) => {
    setLast(action);
    const now = await billing[action]();
    if (action === 'restore') return;
    toast(WORDS.upgrade.nowOn[now]);
    if (navigation.isFocused()) navigation.goBack();
  });

  const handleCancel = async () => (await confirm(WORDS.upgrade.cancelQuestion)) && run('cancelPro');
  const stateOf = (action) => ({ busy: busy && last === action, disabled: busy });

  return (
    <View style={style.actions}>
      {!isSelfService && <Banner icon={GLYPHS.server}>{WORDS.upgrade.byOperator[plan](user.email)}</Banner>}
      {(error || (last === 'restore' && !busy)) && (
        <Text bold center color={error ? 'error' : 'content'} role="alert" size="caption">
          {error ? messageOf(error) : WORDS.upgrade.nowOn[plan]}
        </Text>
      )}
      {isSelfService && plan === 'free' && (
        <>
          <Button {...stateOf('purchasePro')} onPress={() => run('purchasePro')}>
            {WORDS.upgrade.purchase}
          </Button>
          <Text center color="muted" size="caption">
            {WORDS.upgrade.terms}
          </Text>
        </>
      )}
      {isSelfService && plan === 'pro' ? (
        <Button {...stateOf('cancelPro')} onPress={handleCancel} variant="quiet">
          {WORDS.upgrade.cancel}
        </Button>
      ) : (
        <Button
          {...stateOf('restore')}
          onPress={() => run('restore')}
          small
          variant={isSelfService ? 'plain' : 'outlined'}
        >
          {isSelfService ? WORDS.upgrade.restore : WORDS.upgrade.check}
        </Button>
      )}
    </View>
  );
};

PlanActions.propTypes = { plan: PropTypes.oneOf(['free', 'pro']).isRequired };
