import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  wordmark: { gap: '$spaceXXS' },
  highlight: { backgroundColor: '$colorAccent', borderRadius: '$spaceXS', paddingHorizontal: '$spaceXS' },
});
