import { readFrontmatter, renderNote } from 'markdown-vault/core';

import { element } from './dom';
import { frontmatterEnd, propertiesButton } from './frontmatter';
import { eventOf } from './links';

const REDRAW_DELAY_MS = 150;
const IMAGE_LOOKAHEAD = '600px';
const LINKING_VALUE = /\[\[|^https?:\/\/\S+$/;

// The vault is on the app's side of the bridge, so links and images are drawn first and looked up afterwards.
const NO_IMAGE = "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='1' height='1'/%3E";
const OPTIONS = { interactive: true, resolveImage: () => NO_IMAGE, resolveLink: () => '#' };

const valueOf = (value) => {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return element('dd', LINKING_VALUE.test(text) ? { innerHTML: renderNote(text, OPTIONS) } : { textContent: text });
};

const propertiesOf = (source, labels, memory) => {
  const frontmatter = readFrontmatter(source);
  const rows = Object.entries(frontmatter.properties).map(([name, value]) => {
    const values = [value].flat().filter((item) => item !== null);
    return element('div', {}, element('dt', {}, name), ...(values.length ? values : ['']).map(valueOf));
  });
  const list = element('dl', { hidden: !memory.isOpen }, ...rows);
  const button = propertiesButton(frontmatter, memory.isOpen, labels);
  button.onclick = () => {
    memory.isOpen = !memory.isOpen;
    list.hidden = !memory.isOpen;
    button.setAttribute('aria-expanded', memory.isOpen);
  };
  return element('div', { className: 'md-properties' }, button, list);
};

/** The rendered note. No link navigates this page: each is reported to the app, which decides what opens. */
export const createPreview = ({ ask, labels, onToggleTask, report, withImage }) => {
  const page = element('div', { className: 'md-page' });
  const dom = element('div', { className: 'md-pane md-preview', inert: true, role: 'document', tabIndex: 0 }, page);
  dom.setAttribute('aria-label', labels.preview);

  const memory = {};
  const shownImages = new Set();
  const allowedImages = new Set();
  let timer;

  const all = (selector) => [...page.querySelectorAll(selector)];

  const loadImage = (image) => {
    shownImages.add(image.dataset.target);
    withImage(image.dataset.target, ({ problem, src }) => {
      if (src) image.src = src;
      else image.replaceWith(element('span', { className: 'missing-image' }, `${image.alt} (${problem})`));
    });
  };

  const nearView = new IntersectionObserver(
    (entries) => {
      for (const { target } of entries.filter(({ isIntersecting }) => isIntersecting)) {
        nearView.unobserve(target);
        loadImage(target);
      }
    },
    { root: dom, rootMargin: IMAGE_LOOKAHEAD },
  );

  const showRemoteImage = (link) => {
    allowedImages.add(link.dataset.src);
    const src = link.dataset.src.replace(/^\/\//, 'https://');
    link.replaceWith(element('img', { alt: link.textContent, referrerPolicy: 'no-referrer', src }));
  };

  const checkLinks = async () => {
    const links = all('a[data-target]:not([data-target=""])');
    const targets = [...new Set(links.map((link) => link.dataset.target))];
    const exists = targets.length ? await ask('checkLinks', targets) : [];
    const missing = new Set(targets.filter((_, index) => !exists[index]));
    links.forEach((link) => link.classList.toggle('unresolved', missing.has(link.dataset.target)));
  };

  const draw = ({ doc, readOnly }) => {
    clearTimeout(timer);
    dom.classList.remove('md-stale');
    nearView.disconnect();

    page.innerHTML = renderNote(doc.toString(), OPTIONS);
    // Many notes, such as one for a book or a person, are nothing but their properties.
    memory.isOpen ??= !page.hasChildNodes();
    const end = frontmatterEnd(doc);
    if (end) page.prepend(propertiesOf(doc.sliceString(0, end), labels, memory));
    if (!page.hasChildNodes()) page.append(element('p', { className: 'md-syntax' }, labels.emptyPreview));

    all('img[data-target]').forEach((image) =>
      shownImages.has(image.dataset.target) ? loadImage(image) : nearView.observe(image),
    );
    for (const link of all('a[data-src]')) {
      link.dataset.action = labels.loadImage;
      if (allowedImages.has(link.dataset.src)) showRemoteImage(link);
    }
    all('input').forEach((box) => (box.disabled = readOnly));
    all('pre, table').forEach((scroller) => (scroller.tabIndex = 0));
    checkLinks();
  };

  dom.onclick = (event) => {
    const { target } = event;
    // Until it is redrawn, the page's offsets are those of an older text.
    if (target.dataset.task && dom.classList.contains('md-stale')) return event.preventDefault();
    if (target.dataset.task) {
      target.closest('li').classList.toggle('done', target.checked);
      return onToggleTask(Number(target.dataset.task));
    }

    const link = target.closest('a');
    if (!link) return;
    event.preventDefault();
    if (link.dataset.src) return showRemoteImage(link);
    const request = eventOf(link);
    if (request) report(request);
  };

  const blocks = () => all('[data-offset]');

  return {
    checkLinks,
    dom,
    draw,

    /** Redraws shortly, so that a run of someone else's keystrokes costs one rendering. */
    drawSoon: (view) => {
      if (dom.classList.contains('md-stale')) return;
      dom.classList.add('md-stale');
      timer = setTimeout(() => draw(view.state), REDRAW_DELAY_MS);
    },

    /** Scrolls to the block that holds an offset of the text, and returns it. */
    scrollTo: (offset) => {
      const block = offset > 0 ? blocks().findLast(({ dataset }) => Number(dataset.offset) <= offset) : undefined;
      dom.scrollTop += block ? block.getBoundingClientRect().top - dom.getBoundingClientRect().top : -dom.scrollTop;
      return block;
    },

    /** The offset of the first block in view. */
    topOffset: () => {
      const { top } = dom.getBoundingClientRect();
      const block = dom.scrollTop > 0 && blocks().find((candidate) => candidate.getBoundingClientRect().top >= top - 1);
      return block ? Number(block.dataset.offset) : 0;
    },

    destroy: () => {
      clearTimeout(timer);
      nearView.disconnect();
    },
  };
};
