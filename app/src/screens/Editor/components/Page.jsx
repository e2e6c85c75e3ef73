import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { memo, useState } from 'react';

import { WebPage } from './WebPage';
import { MOST_WEB_VIEWS } from '../Editor.constants';

const PageView = (props) => {
  const { key } = useRoute();
  const isNearTop = useNavigationState(
    ({ routes }) => !routes.slice(0, -MOST_WEB_VIEWS).some((route) => route.key === key),
  );
  // Android cannot reload a web view whose process it has ended, so that one is replaced.
  const [generation, setGeneration] = useState(0);

  return isNearTop ? (
    <WebPage {...props} key={generation} onGone={() => setGeneration(generation + 1)} />
  ) : (
    <View flex />
  );
};

/** The web view. Each render sends all of its props across the bridge, so it renders only when one of them changes. */
export const Page = memo(PageView);
