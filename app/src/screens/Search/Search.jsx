import { useFocusEffect } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { LIMITS } from 'markdown-vault/core/limits.js';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Guide, Indexing, NoMatches, Problem, Results, Searching, Suggestions } from './components';
import { useMode } from './hooks/useMode';
import { useSearch } from './hooks/useSearch';
import { useTypedQuery } from './hooks/useTypedQuery';
import { suggestFilters } from './modules/suggestFilters';
import { style } from './Search.style';
import { ErrorState, Screen, SearchField, Segments } from '../../components';
import { useRemembered, useVault } from '../../contexts';
import { WORDS } from '../../modules';

const RECENT_SEARCHES = 6;
/** Nothing, or only the quote that opens a phrase. */
const BLANK = /^\s*"?$/;

export const Search = ({ navigation, route }) => {
  const { vaultId } = route.params;
  const field = useRef();
  const view = useVault(vaultId);
  const [recent, setRecent] = useRemembered(`${vaultId}/searches`, []);
  const { setTyped, settled, submit, typed } = useTypedQuery();
  const { choose, mode, onRefused, options } = useMode();
  const search = useSearch({ mode, onRefused, settled, typed, vaultId });

  const { answer, error, indexing, problem } = search;
  const isBlank = BLANK.test(typed);
  const suggestions = useMemo(() => suggestFilters(typed, view.catalog), [typed, view]);

  useFocusEffect(
    useCallback(() => {
      if (isBlank) field.current.focus();
    }, [isBlank]),
  );

  const handleContinue = (text) => {
    submit(text);
    field.current.focus();
  };

  const handleOpen = useCallback(
    ({ docId, passage }, query) => {
      setRecent((last) => [...new Set([query.trim(), ...last])].slice(0, RECENT_SEARCHES));
      navigation.navigate('Editor', { noteId: docId, passage, vaultId });
    },
    [navigation, setRecent, vaultId],
  );

  const notice = problem && <Problem {...problem} onRetry={search.retry} />;

  const renderState = () => {
    if (isBlank) {
      return (
        <Guide
          mode={mode}
          onClearRecent={() => setRecent([])}
          onContinue={handleContinue}
          onSearch={submit}
          recent={recent}
          unindexed={search.unindexed}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={search.retry} />;
    if (suggestions.length > 0) return null;
    if (!answer || search.busy) return <Searching />;

    return <NoMatches indexing={Boolean(indexing)} mode={answer.mode} onMode={problem ? undefined : choose} />;
  };

  return (
    <Screen scroll={false} title={WORDS.tabs.Search}>
      <View style={style.controls}>
        <SearchField
          label={WORDS.search.field}
          maxLength={LIMITS.queryLength}
          onChangeText={setTyped}
          onSubmitEditing={() => submit(typed)}
          placeholder={WORDS.search.placeholder[mode]}
          ref={field}
          value={typed}
        />
        <Segments label={WORDS.search.mode} onChange={choose} options={options} value={mode} />
        {indexing && <Indexing {...indexing} />}
      </View>
      {suggestions.length > 0 && <Suggestions onChoose={handleContinue} suggestions={suggestions} />}
      {!isBlank && answer?.results.length > 0 ? (
        <Results
          answer={answer}
          busy={search.busy}
          mode={mode}
          notice={notice}
          onMore={search.more}
          onOpen={handleOpen}
        />
      ) : (
        <ScrollView
          contentContainerStyle={style.state}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        >
          {notice}
          {renderState()}
        </ScrollView>
      )}
    </Screen>
  );
};

Search.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };
