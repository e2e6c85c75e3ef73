import { Facet } from '@codemirror/state';
import { Decoration, WidgetType } from '@codemirror/view';
import { findEmbeds, isImagePath } from 'markdown-vault/core';

import { element } from './dom';

/** Asks the app for a vault's image, which gives `{ src }` or `{ problem }`. One that has loaded is given at once. */
export const createImages = (ask) => {
  const loaded = new Map();

  return (target, show) => {
    if (loaded.has(target)) return show(loaded.get(target));
    return ask('loadImage', target).then((image) => {
      if (image.src) loaded.set(target, image);
      show(image);
    });
  };
};

export const vaultImages = Facet.define({ combine: ([withImage]) => withImage });

class Picture extends WidgetType {
  constructor(source) {
    super();
    this.source = source;
  }

  eq({ source }) {
    return source === this.source;
  }

  toDOM(view) {
    const frame = element('span', { className: 'md-picture' });
    const target = findEmbeds(this.source).find(isImagePath);
    const show = ({ src }) =>
      src && frame.append(element('img', { alt: '', onload: () => view.requestMeasure(), src }));
    if (target) view.state.facet(vaultImages)(target, show);
    return frame;
  }
}

/** The vault's image that a piece of Markdown embeds, drawn under it. Any other embed draws nothing. */
export const pictureOf = (source) => Decoration.widget({ side: 1, widget: new Picture(source) });
