import type { Element } from '@xmldom/xmldom';

/** Lists descendants in the namespace of `parent`, in document order. `*` matches every name. */
export const findElements = (parent: Element, localName: string): Element[] => [
  ...parent.getElementsByTagNameNS(parent.namespaceURI, localName),
];

export const getAttribute = (element: Element, localName: string): string =>
  element.getAttributeNS(element.namespaceURI, localName) ?? '';

/** The `w:val` of the first descendant named `localName`. */
export function getValue(parent: Element, localName: string): string | undefined {
  const [element] = findElements(parent, localName);
  return element && getAttribute(element, 'val');
}

export function removeElement(element: Element): void {
  element.parentNode?.removeChild(element);
}

/** Replaces `element` with its children. */
export function unwrapElement(element: Element): void {
  for (const child of [...element.childNodes]) element.parentNode?.insertBefore(child, element);
  removeElement(element);
}
