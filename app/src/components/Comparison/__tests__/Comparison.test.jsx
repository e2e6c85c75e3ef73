import { render, screen } from '@testing-library/react-native';

import { Text } from '../../Text';
import { Comparison } from '../Comparison';

const compare = (before, after) =>
  render(
    <Comparison after={after} before={before} labels={{ added: 'New', removed: 'Old' }} whenSame={<Text>Same</Text>} />,
  );

it('shows changed lines with their context, and marks the words that differ', () => {
  const start = 'line\n'.repeat(20);
  compare(`${start}Sow the beans in May`, `${start}Sow the corn in May`);

  expect(screen.getByText('Line 18')).toBeOnTheScreen();
  expect(screen.getAllByText('line')).toHaveLength(3);
  expect(screen.getByText('beans')).toHaveStyle({ textDecorationLine: 'underline' });
  expect(screen.getByText('corn')).toHaveStyle({ textDecorationLine: 'underline' });
});

it('says so when the texts are equal', () => {
  compare('a', 'a');

  expect(screen.getByText('Same')).toBeOnTheScreen();
  expect(screen.queryByText('− Old')).toBeNull();
});
