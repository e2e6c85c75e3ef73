import { View } from '@satoshi-ltd/nano-design';

import { Row, Sheet, Text } from '../../components';
import { useQuestion } from '../../contexts';

export const Menu = () => {
  const { answer, question } = useQuestion();

  return (
    <Sheet title={question.title}>
      {Boolean(question.message) && <Text color="muted">{question.message}</Text>}
      <View>
        {question.options.filter(Boolean).map((option, index) => (
          <Row
            caption={option.caption}
            danger={option.danger}
            icon={option.icon}
            key={index}
            onPress={() => answer(option)}
            title={option.label}
          />
        ))}
      </View>
    </Sheet>
  );
};
