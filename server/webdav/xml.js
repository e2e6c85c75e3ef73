import { SaxesParser } from 'saxes';

import { VaultError } from '../../core/errors.js';

export const DAV = 'DAV:';
export const XML_TYPE = 'application/xml; charset=utf-8';
export const XML_HEAD = '<?xml version="1.0" encoding="utf-8"?>\n';

const MAX_DEPTH = 32;
const MAX_NAMESPACE_LENGTH = 256;
const XMLNS = 'http://www.w3.org/2000/xmlns/';
const XML = 'http://www.w3.org/XML/1998/namespace';

/** @typedef {{ uri: string, name: string, attributes: object[], children: (Element | string)[] }} Element */

const invalid = (cause) => new VaultError(400, 'invalid_xml', `The XML cannot be read: ${cause}`);

/**
 * Builds a tree from XML text that is written to it piece by piece. A document type is refused, so there are no
 * entities to expand, and depth and size are bounded.
 * @returns {{ write: (text: string) => void, end: () => Element }}
 */
export const createXmlReader = (maxElements) => {
  const parser = new SaxesParser({ xmlns: true });
  const open = [{ children: [] }];
  let elements = 0;

  const addText = (text) => open.length > 1 && open.at(-1).children.push(text);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => open.pop());
  parser.on('doctype', () => parser.fail('a document type is not allowed.'));
  parser.on('error', ({ message }) => {
    throw invalid(message);
  });
  parser.on('opentag', ({ uri, local: name, attributes, ns }) => {
    if ((elements += 1) > maxElements) throw invalid(`it has more than ${maxElements} elements.`);
    if (open.length > MAX_DEPTH) throw invalid(`it is more than ${MAX_DEPTH} levels deep.`);
    if (Object.values(ns).some(({ length }) => length > MAX_NAMESPACE_LENGTH)) {
      throw invalid(`a namespace is longer than ${MAX_NAMESPACE_LENGTH} characters.`);
    }
    const element = {
      uri,
      name,
      attributes: Object.values(attributes).filter((each) => each.uri !== XMLNS),
      children: [],
    };
    open.at(-1).children.push(element);
    open.push(element);
  });

  return {
    write: (text) => void parser.write(text),
    end() {
      parser.close();
      return open[0].children[0];
    },
  };
};

export const elementsOf = (element) => element?.children.filter((child) => typeof child !== 'string') ?? [];

/** The children with this name, in their parent's namespace. */
export const childrenNamed = (element, name) =>
  elementsOf(element).filter((child) => child.name === name && child.uri === element.uri);

/** The first element along a path of names. */
export const childAt = (element, ...names) => names.reduce((parent, name) => childrenNamed(parent, name)[0], element);

export const textOf = (element) => element?.children.filter((child) => typeof child === 'string').join('');

/** Makes text safe inside an element or a quoted attribute. A parser would change raw tabs and line ends. */
export const escapeXml = (text) =>
  text.replace(/[&<>"\t\n\r]/g, (mark) => `&#${mark.charCodeAt(0)};`).replace(/[\ufffe\uffff]/g, '\ufffd');

const writeAttribute = ({ uri, local, value }, at) => {
  const assignment = `${local}="${escapeXml(value)}"`;
  if (uri === XML) return ` xml:${assignment}`;
  return uri ? ` xmlns:a${at}="${escapeXml(uri)}" a${at}:${assignment}` : ` ${assignment}`;
};

/** An element as XML that means the same wherever it is put. */
export const writeXml = ({ uri, name, attributes = [], children = [] }) => {
  const inner = children.map((child) => (typeof child === 'string' ? escapeXml(child) : writeXml(child))).join('');
  const [tag, namespace] = uri === XML ? [`xml:${name}`, ''] : [name, ` xmlns="${escapeXml(uri)}"`];
  return `<${tag}${namespace}${attributes.map(writeAttribute).join('')}${inner ? `>${inner}</${tag}>` : '/>'}`;
};

/** An element of the DAV namespace, for a document whose root declares it. */
export const dav = (name, inner) => (inner ? `<D:${name}>${inner}</D:${name}>` : `<D:${name}/>`);
