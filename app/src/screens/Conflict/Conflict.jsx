import { View } from '@satoshi-ltd/nano-design';
import { stemOf } from 'markdown-vault/core';
import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';

import { style } from './Conflict.style';
import {
  Button,
  Comparison,
  EmptyState,
  ErrorState,
  Fault,
  Heading,
  LoadingState,
  Screen,
  Segments,
  Text,
} from '../../components';
import { useApp, useLoad, useTask, useToast } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

const { conflict: words } = WORDS;
const VIEWS = ['compare', 'merged'].map((value) => ({ label: words.show[value], value }));
const LABELS = {
  compare: { added: words.onlyMine, removed: words.onlyTheirs },
  merged: { added: words.afterMerge, removed: words.onlyTheirs },
};

export const Conflict = ({ navigation, route: { params } }) => {
  const { replica } = useApp();
  const { toast } = useToast();
  const { noteId, vaultId } = params;
  const [view, setView] = useState('compare');

  const { data: conflict, error, reload } = useLoad(useCallback(() => replica.readConflict(noteId), [noteId, replica]));

  const settle = useTask(async (choice) => {
    // A choice is made about the texts on screen, so it waits for another look if either has changed since.
    const { mine, theirs } = await replica.readConflict(noteId);
    if (mine !== conflict.mine || theirs !== conflict.theirs) {
      reload();
      throw new Error(words.changedAgain);
    }

    const { id } = await replica.resolveConflict(noteId, choice);
    toast(words.resolved);
    navigation.replace('Editor', { noteId: id, vaultId });
  });

  if (!conflict) {
    return (
      <Screen title={words.title}>
        {!error && <LoadingState />}
        {error?.status === 404 && <EmptyState caption={words.goneCaption} icon={GLYPHS.check} title={words.gone} />}
        {error && error.status !== 404 && <ErrorState error={error} onRetry={reload} />}
      </Screen>
    );
  }

  const { merged, mine, originalPath, path, theirs } = conflict;

  const choices = (
    <View style={style.footer}>
      <Fault error={settle.error} />
      <Button busy={settle.busy} onPress={() => settle.run({ body: merged.text })}>
        {words.merge}
      </Button>
      <View style={style.choices}>
        {['mine', 'theirs', 'both'].map((keep) => (
          <Button
            disabled={settle.busy}
            key={keep}
            onPress={() => settle.run({ keep })}
            small
            style={style.choice}
            variant="quiet"
          >
            {words[keep]}
          </Button>
        ))}
      </View>
    </View>
  );

  return (
    <Screen footer={choices} scroll={false} title={words.title}>
      <Comparison
        after={view === 'merged' ? merged.text : mine}
        before={theirs}
        header={
          <View style={style.header}>
            <Heading lines={2}>{stemOf(originalPath ?? path)}</Heading>
            <Text color="muted" size="caption">
              {`${words.what} ${merged.clean ? words.cleanMerge : words.markedMerge}`}
            </Text>
            <Segments label={words.show.label} onChange={setView} options={VIEWS} value={view} />
          </View>
        }
        labels={LABELS[view]}
        whenSame={<EmptyState icon={GLYPHS.check} title={words.same} />}
      />
    </Screen>
  );
};

Conflict.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
