import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';

import { Card, Icon, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Vaults.style';

export const ProOffer = () => {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('Upgrade')} style={style.offer}>
      <View row style={style.label}>
        <Icon name={GLYPHS.pro} />
        <Text bold size="caption">
          {WORDS.vaults.proLabel}
        </Text>
      </View>
      <Text bold size="title">
        {WORDS.vaults.proTitle}
      </Text>
      <Text color="muted" serif>
        {WORDS.vaults.proCaption}
      </Text>
    </Card>
  );
};
