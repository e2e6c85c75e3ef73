import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useApp } from '../../../contexts';

/** While a vault is downloading, the graph is redrawn no more often than this. */
const REFRESH_MS = 1000;

const isSameShape = (a, b) =>
  a.nodes.length === b.nodes.length &&
  a.edges.length === b.edges.length &&
  a.nodes.every(({ id, title }, index) => id === b.nodes[index].id && title === b.nodes[index].title) &&
  a.edges.every(({ from, to }, index) => from === b.edges[index].from && to === b.edges[index].to);

/**
 * `{ graph, centre, hops }` for a vault: all of it, or `hops` links around a note, which is the last one edited unless
 * `noteId` names one. An edit that changes no link or name leaves the graph as it is, so that it does not move.
 */
export const useGraph = ({ hops, noteId, vaultId }) => {
  const { replica } = useApp();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState();

  useEffect(() => {
    if (!isFocused) return undefined;
    const vault = replica.vault(vaultId);
    let isCurrent = true;
    let timer;

    const look = async () => {
      await vault.load();
      timer = undefined;
      if (!isCurrent) return;
      const centre = vault.catalog.get(noteId) ?? vault.catalog.recent(1)[0];
      const graph = vault.catalog.graph(hops && centre ? { around: centre.id, hops } : {});
      setShown((last) => ({ centre, graph: last && isSameShape(last.graph, graph) ? last.graph : graph, hops }));
    };

    look();
    const stop = replica.subscribe((event) => {
      if (event.type === 'entries' && event.vaultId === vaultId) timer ??= setTimeout(look, REFRESH_MS);
    });
    return () => {
      isCurrent = false;
      stop();
      clearTimeout(timer);
    };
  }, [hops, isFocused, noteId, replica, vaultId]);

  return shown;
};
