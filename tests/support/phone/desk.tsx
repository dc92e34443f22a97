import { getDefaultNormalizer, render } from '@testing-library/react-native/pure';
import { Profiler, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { App } from '../../../App';
import type { Services } from '../../../src/context/ServicesContext';

// Testing Library sends events to one tree only, so all running apps share a root.

/** How often React has redrawn anything, for the bench. */
export const renders = { count: 0 };

const running = new Map<string, ReactElement>();
let tree: ReturnType<typeof render> | undefined;

function draw() {
  const desk = <View>{[...running.values()]}</View>;
  if (tree) tree.rerender(desk);
  else tree = render(desk);
  return tree;
}

/** Returns the element that holds the app. */
export function startApp(id: string, services: Services) {
  running.set(
    id,
    <View key={id} testID={id}>
      <Profiler id={id} onRender={() => (renders.count += 1)}>
        <App services={services} />
      </Profiler>
    </View>,
  );
  return draw().getByTestId(id);
}

const normalized = getDefaultNormalizer();

/** A quick look at all apps' texts and labels. If it says no, Testing Library's slow search would too. */
export function mayBeOnShow(wanted: string | RegExp) {
  const words: string[] = [];
  function read(node: ReactTestRendererNode): string {
    if (typeof node === 'string') return node;
    const text = node.children?.map(read).join('') ?? '';
    const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
    if (node.type.endsWith('Text')) words.push(text);
    if (label) words.push(label);
    return text;
  }
  read(tree!.toJSON() as ReactTestRendererNode);
  return words
    .map(normalized)
    .some((one) => (typeof wanted === 'string' ? one === normalized(wanted) : one.match(wanted)));
}

export function stopApp(id: string) {
  running.delete(id);
  draw();
}
