import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  gate: { alignSelf: 'center', marginTop: '$spaceXL', maxWidth: 420, width: '100%' },
});
