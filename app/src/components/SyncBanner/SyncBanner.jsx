import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './SyncBanner.style';
import { useReplica } from '../../contexts';
import { syncNewsOf } from '../../modules';
import { Banner } from '../Banner';
import { Progress } from '../Progress';

/** Says when the device is offline, behind or in need of a decision, and leads to the list of changes. */
export const SyncBanner = ({ style: extra }) => {
  const navigation = useNavigation();
  const conflicts = useReplica((replica) => replica.conflicts);
  const status = useReplica((replica) => replica.status);
  const vaults = useReplica((replica) => replica.vaults);

  const news = syncNewsOf({ conflicts, status, vaults });
  if (!news) return null;

  return (
    <View style={[style.banner, extra]}>
      <Banner accent={news.urgent} icon={news.icon} onPress={() => navigation.navigate('Queue')}>
        {news.text}
      </Banner>
      {news.progress && <Progress {...news.progress} label={news.text} />}
    </View>
  );
};

SyncBanner.propTypes = { style: PropTypes.any };
