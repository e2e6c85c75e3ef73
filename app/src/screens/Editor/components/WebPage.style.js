import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  unseen: { height: 1, opacity: 0, position: 'absolute', width: 1 },
});
