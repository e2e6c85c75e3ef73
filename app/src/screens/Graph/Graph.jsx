import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Canvas } from './components';
import { style } from './Graph.style';
import { useGraph } from './hooks/useGraph';
import { EmptyState, LoadingState, Screen, Segments, Text } from '../../components';
import { GLYPHS, WORDS } from '../../modules';

const WHOLE_VAULT = 0;
const REACHES = [
  { label: WORDS.graph.all, value: WHOLE_VAULT },
  ...[1, 2, 3].map((value) => ({ label: WORDS.graph.hops(value), value })),
];

export const Graph = ({ navigation, route: { params } }) => {
  const { noteId, vaultId } = params;
  const [hops, setHops] = useState(noteId ? 1 : WHOLE_VAULT);
  const shown = useGraph({ hops, noteId, vaultId });

  const handleHold = (id) => {
    navigation.setParams({ noteId: id });
    setHops(hops || 1);
  };

  const renderGraph = ({ centre, graph }) => {
    const centreId = shown.hops ? centre.id : undefined;
    const summary = WORDS.graph.summary(graph.nodes.length, graph.edges.length);

    return (
      <>
        <View style={style.reach}>
          <Segments label={WORDS.graph.reach} onChange={setHops} options={REACHES} value={hops} />
          <Text aria-live="polite" center color="muted" lines={1} size="caption">
            {centreId ? WORDS.graph.around(summary, centre.title) : summary}
          </Text>
        </View>
        <Canvas
          centreId={centreId}
          graph={graph}
          key={`${centreId} ${shown.hops}`}
          markedId={centre.id}
          onHold={handleHold}
          onOpen={(id) => navigation.push('Editor', { noteId: id, vaultId })}
        />
      </>
    );
  };

  return (
    <Screen scroll={false} title={WORDS.tabs.Graph} wide>
      {!shown && <LoadingState />}
      {shown && !shown.centre && (
        <EmptyState caption={WORDS.graph.emptyCaption} icon={GLYPHS.graph} title={WORDS.graph.empty} />
      )}
      {shown?.centre && renderGraph(shown)}
    </Screen>
  );
};

Graph.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
