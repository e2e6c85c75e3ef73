'use dom';

import './Surface.css';
import './Markdown.css';
import './Preview.css';

import { useDOMImperativeHandle } from 'expo/dom';
import { useFonts } from 'expo-font';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';

import { connect } from './connect';
import { TEXT_FONTS } from '../../../theme/textFonts';

/**
 * CodeMirror and the preview: a web view on phones, part of the page on the web. On a phone every prop is sent again
 * at each render, so the note is never a prop. It arrives through `ref.deliver`, and edits leave through `onMessage`.
 */
const Surface = ({ labels, look, onAsk, onMessage, preview = false, readOnly = false, ref, search = '' }) => {
  const parent = useRef();
  const bridge = useRef();
  const latest = useRef();
  latest.current = { labels, mode: { preview, readOnly, search }, onAsk, onMessage };

  useFonts(TEXT_FONTS);
  useDOMImperativeHandle(ref, () => ({ deliver: (message) => bridge.current?.deliver(message) }), []);

  useEffect(() => {
    bridge.current = connect({
      ask: (question, subject) => latest.current.onAsk(question, subject),
      labels: latest.current.labels,
      mode: latest.current.mode,
      parent: parent.current,
      send: (message) => latest.current.onMessage(message),
    });

    return bridge.current.close;
  }, []);

  useEffect(() => bridge.current.setMode({ preview, readOnly, search }), [preview, readOnly, search]);

  return <div className="md-surface" ref={parent} style={look} />;
};

Surface.propTypes = {
  labels: PropTypes.object.isRequired,
  look: PropTypes.object.isRequired,
  onAsk: PropTypes.func.isRequired,
  onMessage: PropTypes.func.isRequired,
  preview: PropTypes.bool,
  readOnly: PropTypes.bool,
  ref: PropTypes.object,
  search: PropTypes.string,
};

// Expo builds a DOM component from a default export.
export default Surface;
