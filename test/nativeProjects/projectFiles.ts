import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export function resolveProjectPath(relativePath: string) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

function toElement({ ':@': attributes = {}, ...content }) {
  const [[tag, nodes]] = Object.entries(content);
  return {
    tag,
    attributes,
    text: nodes.find(node => '#text' in node)?.['#text'] ?? '',
    children: nodes.filter(node => !('#text' in node)).map(toElement),
  };
}

/** Returns the root element as `{ tag, attributes, text, children }`. Throws on malformed XML. */
export function readXml(relativePath: string) {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    ignoreDeclaration: true,
    parseTagValue: false,
    preserveOrder: true,
  });
  const shouldValidate = true;
  return toElement(parser.parse(readProjectFile(relativePath), shouldValidate)[0]);
}

/** Returns the descendants of `element` that have `tag`. */
export function findElements(element, tag: string) {
  return element.children.flatMap(child => (child.tag === tag ? child : findElements(child, tag)));
}

function toPlistValue({ tag, text, children }) {
  switch (tag) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.tag === 'key' ? [[child.text, toPlistValue(children[index + 1])]] : [],
        ),
      );
    case 'array':
      return children.map(toPlistValue);
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return text;
  }
}

export function readPlist(relativePath: string) {
  return toPlistValue(readXml(relativePath).children[0]);
}
