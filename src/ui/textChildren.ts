import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** The text of the children of a `Text`, including that of nested elements. */
export function getTextContent(children: ReactNode): string {
  return typeof children === 'string'
    ? children
    : Children.toArray(children)
        .map(child =>
          isValidElement<PropsWithChildren>(child)
            ? getTextContent(child.props.children)
            : String(child),
        )
        .join('');
}

/** Replaces each string in `children` and keeps the elements around it. `offset` indexes `getTextContent(children)`. */
export function mapTextChildren(
  children: ReactNode,
  mapText: (text: string, offset: number) => string,
): ReactNode {
  let endOffset = 0;

  function mapNodes(nodes: ReactNode): ReactNode {
    return Children.toArray(nodes).map(node => {
      if (isValidElement<PropsWithChildren>(node)) {
        return cloneElement(node, undefined, mapNodes(node.props.children));
      }
      const text = String(node);
      endOffset += text.length;
      return mapText(text, endOffset - text.length);
    });
  }

  return mapNodes(children);
}
