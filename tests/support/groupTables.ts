import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const VIEWPORT = { width: 390, height: 550 };
const CONTENT_SIZE = { width: 390, height: 3_000 };
const BATCH_COUNT = 6;
const BATCH_INTERVAL_MS = 50;

/** Sends the layout and scroll events of a phone, after which the list mounts its other tables. */
export async function scrollGroupList(offset: number) {
  const list = screen.getByTestId('group-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: VIEWPORT,
    },
  });
  for (let batch = 0; batch < BATCH_COUNT; batch += 1) await advanceTime(BATCH_INTERVAL_MS);
}
