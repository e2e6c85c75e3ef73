import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  bar: { borderColor: '$colorBorder', borderTopWidth: '$borderWidth', minHeight: 52, paddingHorizontal: '$spaceXS' },
  tools: { paddingLeft: '$viewOffset', paddingRight: 10 },
  bare: { borderTopWidth: 0 },
  find: { gap: '$spaceXS', paddingLeft: '$viewOffset', paddingVertical: '$spaceXS' },
  count: { paddingHorizontal: '$spaceXS' },
  fill: { flex: 1 },
  start: { alignItems: 'flex-start', flex: 1 },
  end: { borderColor: '$colorRule', borderLeftWidth: '$borderWidth', paddingLeft: '$spaceXS' },
});
