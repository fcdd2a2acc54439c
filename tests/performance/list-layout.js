import { fireEvent, screen } from '@testing-library/react-native';

import { finishPendingWork } from './clock';

const VIEWPORT_HEIGHT = 640;
const CELL_HEIGHT = 80;
const WIDTH = 390;

const fireLayout = (element, y, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });

// A FlatList hands its props to its scroll view, and `onFocusCapture` to each cell.
const isList = ({ type, props }) => type === 'RCTScrollView' && 'renderItem' in props;
const isCell = ({ props }) => 'onFocusCapture' in props && 'onLayout' in props;

/**
 * Sends the topmost screen's list the layout events of a phone, until it mounts no more cells. Without them a FlatList
 * stops at `initialNumToRender`.
 */
export async function layOutList() {
  const list = screen.container.queryAll(isList).at(-1);
  let laidOutCount = 0;

  await fireLayout(list, 0, VIEWPORT_HEIGHT);
  for (let cells = list.queryAll(isCell); cells.length > laidOutCount; cells = list.queryAll(isCell)) {
    for (; laidOutCount < cells.length; laidOutCount += 1) {
      await fireLayout(cells[laidOutCount], laidOutCount * CELL_HEIGHT, CELL_HEIGHT);
    }
    await fireEvent(list, 'contentSizeChange', WIDTH, laidOutCount * CELL_HEIGHT);
    await finishPendingWork();
  }
}
