import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { createTestServices, seedEvents } from './services';

// The test renderer has no layout pass, so the views that wait for one get this size.
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 420, height: 720 } } };
const MEASURED_TEST_IDS = /^(month-grid|agenda-list|search-results|attachment-pages)$/;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending writes, sheet animations and layout. */
export async function flushUpdates() {
  await advanceTime(400);
  for (const view of screen.queryAllByTestId(MEASURED_TEST_IDS))
    fireEvent(view, 'layout', LAYOUT_EVENT);
  await advanceTime(400);
}

/** Mounts the app. Passing the `services` of an earlier launch reopens the same storage. */
export async function launchApp({ services = createTestServices(), events } = {}) {
  if (events) await seedEvents(services, events);
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export async function relaunchApp(services) {
  screen.unmount();
  await launchApp({ services });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export const selectOption = (name) => pressControl('radio', name);

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function returnToForeground() {
  act(() => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') ['background', 'active'].forEach((appState) => listener(appState));
    }
  });
  await flushUpdates();
}

/** Opens the detail of `title` from the grid. `date` is written like '8 January'. */
export async function openEvent(date, title) {
  await pressButton(new RegExp(`day, ${date}`));
  await pressButton(new RegExp(`^${title},`));
}
