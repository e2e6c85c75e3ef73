import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { WORDS } from '../../../modules';
import { MOST_WEB_VIEWS, WEB_VIEW } from '../Editor.constants';
import { lookOf } from '../modules/look';
import Surface from '../surface/Surface';

const PageView = ({ preview, readOnly, search, session, surface }) => {
  const { fontScale } = useWindowDimensions();
  const { key } = useRoute();
  const isNearTop = useNavigationState(
    ({ routes }) => !routes.slice(0, -MOST_WEB_VIEWS).some((route) => route.key === key),
  );

  return (
    <View flex>
      {isNearTop && (
        <Surface
          dom={WEB_VIEW}
          labels={WORDS.editor.surface}
          look={lookOf(fontScale)}
          onAsk={session.ask}
          onMessage={session.host.receive}
          preview={preview}
          readOnly={readOnly}
          ref={surface}
          search={search}
        />
      )}
    </View>
  );
};

PageView.propTypes = {
  preview: PropTypes.bool,
  readOnly: PropTypes.bool,
  search: PropTypes.string,
  session: PropTypes.object.isRequired,
  surface: PropTypes.object.isRequired,
};

/** The web view. Each render sends all of its props across the bridge, so it renders only when one of them changes. */
export const Page = memo(PageView);
