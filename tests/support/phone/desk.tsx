import { render } from '@testing-library/react-native/pure';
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

const withoutSpaces = (text: string) => text.replace(/\s/g, '');

/** A quick look at all apps' texts and labels. If it says no, Testing Library's slow search would too. */
export function mayBeOnShow(wanted: string | RegExp) {
  let [texts, labels] = ['', ''];
  function read(node: ReactTestRendererNode) {
    if (typeof node === 'string') return void (texts += node);
    labels += node.props['aria-label'] ?? node.props.accessibilityLabel ?? '';
    node.children?.forEach(read);
  }
  if (wanted instanceof RegExp) return true;
  read(tree!.toJSON() as ReactTestRendererNode);
  return withoutSpaces(texts + labels).includes(withoutSpaces(wanted));
}

export function stopApp(id: string) {
  running.delete(id);
  draw();
}
