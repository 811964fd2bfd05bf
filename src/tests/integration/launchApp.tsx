import { render } from '@testing-library/react-native';

import { App } from '../../../App';
import { advanceTime } from '../advanceTime';
import { createFakeDevice } from '../fakeDevice';

/** Requires fake timers. Renders the whole app and waits for its first screen to load. */
export async function launchApp(device = createFakeDevice()) {
  render(<App device={device} />);
  // Each step ends with a render: of the stored state, of the queries, and of what these enable.
  await advanceTime(0);
  await advanceTime(100);
  await advanceTime(100);
  return device;
}
