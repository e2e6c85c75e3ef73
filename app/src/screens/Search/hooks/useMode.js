import { useNavigation } from '@react-navigation/native';
import { PLANS } from 'markdown-vault/core/limits.js';
import { Keyboard } from 'react-native';

import { useApp } from '../../../contexts';
import { WORDS } from '../../../modules';

/** 'keyword' or 'semantic'. The choice is remembered, and a Free account's choice of meaning waits for its upgrade. */
export const useMode = () => {
  const navigation = useNavigation();
  const { billing, changeSettings, settings, user } = useApp();
  const isPro = PLANS[user.plan].semanticSearch;

  const offerPro = () => {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.navigate('Upgrade');
  };

  return {
    mode: isPro && settings.searchMode === 'semantic' ? 'semantic' : 'keyword',
    options: [
      { label: WORDS.search.keyword, value: 'keyword' },
      { label: isPro ? WORDS.search.semantic : WORDS.search.semanticLocked, value: 'semantic' },
    ],
    choose(searchMode) {
      changeSettings({ searchMode });
      if (searchMode === 'semantic' && !isPro) offerPro();
    },
    /** The server has a newer plan than this device. */
    onRefused: () => billing.restore().then(offerPro, offerPro),
  };
};
