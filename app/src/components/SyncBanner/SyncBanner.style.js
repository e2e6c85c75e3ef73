import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  banner: { gap: '$spaceXS', marginBottom: '$spaceS' },
});
