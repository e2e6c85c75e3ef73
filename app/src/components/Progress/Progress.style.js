import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  track: { backgroundColor: '$colorRule', borderRadius: '$spaceXXS', height: '$spaceXS', overflow: 'hidden' },
  bar: { backgroundColor: '$colorContent', height: '$spaceXS' },
});
