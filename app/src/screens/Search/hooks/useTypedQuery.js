import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

const PAUSE_MS = 350;

/**
 * What is `typed`, and what it was at the last pause or `submit(text)`. That `settled` text is kept in the route, so it
 * outlasts a reload, and another screen can set it.
 */
export const useTypedQuery = () => {
  const navigation = useNavigation();
  const { query: settled = '' } = useRoute().params;
  const [typed, setTyped] = useState(settled);
  const own = useRef(settled);

  const settle = useCallback(
    (text) => {
      if (text === own.current) return;
      own.current = text;
      navigation.setParams({ query: text || undefined });
    },
    [navigation],
  );

  useEffect(() => {
    // The route's echo of a pause must not take back a letter that was typed since.
    if (settled !== own.current) setTyped((own.current = settled));
  }, [settled]);

  useEffect(() => {
    const timer = setTimeout(settle, PAUSE_MS, typed);

    return () => clearTimeout(timer);
  }, [settle, typed]);

  const submit = (text) => {
    setTyped(text);
    settle(text);
  };

  return { setTyped, settled, submit, typed };
};
