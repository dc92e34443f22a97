import { render } from '@testing-library/react-native/pure';
import { Profiler, type ReactElement } from 'react';
import { View } from 'react-native';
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

export function stopApp(id: string) {
  running.delete(id);
  draw();
}
