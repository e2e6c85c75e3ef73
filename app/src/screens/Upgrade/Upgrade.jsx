import { View } from '@satoshi-ltd/nano-design';
import { useSyncExternalStore } from 'react';

import { PlanActions } from './components/PlanActions';
import { style } from './Upgrade.style';
import { Card, Icon, Sheet, Text } from '../../components';
import { useApp } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

const BENEFITS = [
  { ...WORDS.upgrade.semantic, icon: GLYPHS.meaning },
  { ...WORDS.upgrade.unlimited, icon: GLYPHS.unlimited },
  { ...WORDS.upgrade.chat, icon: GLYPHS.chat },
];

export const Upgrade = () => {
  const { billing } = useApp();
  const plan = useSyncExternalStore(billing.onChange, billing.getPlan);

  return (
    <Sheet title={WORDS.upgrade.title[plan]}>
      <Text color="muted">{WORDS.upgrade.caption[plan]}</Text>
      <Card style={style.benefits}>
        {BENEFITS.map(({ caption, icon, title }) => (
          <View gap key={icon} row>
            <View style={style.tile}>
              <Icon color="onAccent" name={icon} />
            </View>
            <View flex>
              <Text bold>{title}</Text>
              <Text color="muted" size="caption">
                {caption}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <PlanActions plan={plan} />
    </Sheet>
  );
};
