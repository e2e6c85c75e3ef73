import PropTypes from 'prop-types';

import { ProfileForm } from './components/ProfileForm';
import { Heading, Row, Screen } from '../../components';
import { useApp } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

export const Account = ({ navigation }) => {
  const { email, handle, hasPassword } = useApp().user;

  const goTo = (route, params) => () => navigation.navigate(route, params);

  return (
    <Screen>
      <Heading level={1}>{WORDS.settings.account}</Heading>
      <ProfileForm />

      <Heading level={3}>{email}</Heading>
      <Row
        caption={`@${handle}`}
        icon={GLYPHS.publicProfile}
        onPress={goTo('Profile', { handle })}
        ruled
        tile
        title={WORDS.account.viewProfile}
      />
      <Row
        icon={GLYPHS.key}
        onPress={goTo('Password')}
        ruled
        tile
        title={WORDS.password[hasPassword ? 'change' : 'set'].title}
      />
      <Row danger icon={GLYPHS.trash} onPress={goTo('DeleteAccount')} tile title={WORDS.deleteAccount.title} />
    </Screen>
  );
};

Account.propTypes = { navigation: PropTypes.object.isRequired };
