import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  events: { columnGap: '$spaceS', flexWrap: 'wrap' },
});
