import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildEvent } from '../../dev/sampleRecords';
import {
  advanceTime,
  enterText,
  flushUpdates,
  launchApp,
  pressButton,
  relaunchApp,
  returnToForeground,
  selectOption,
} from '../support/appDriver';
import { DEFAULT_LOCALE } from '../support/services';

async function fireGesture(testId, event) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { ...event, state: State.ACTIVE },
    ]),
  );
  await flushUpdates();
}

test('acceptance 1: a fresh install shows the current month and the empty hint', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Friday, 8 January 2027, Today' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\w+day, \d+ \w+ 202\d/)).toHaveLength(42);
  await selectOption('List');
  expect(screen.getByText('No events yet — tap + to add one.')).toBeOnTheScreen();
});

test('acceptance 2: a new event appears in the grid and the list', async () => {
  await launchApp();
  await pressButton('Add event');
  await enterText('Title', 'Dentist');
  await pressButton(/^Start date/);
  await selectOption('Saturday, 9 January 2027');
  await pressButton('Save');
  expect(screen.getByLabelText('Saturday, 9 January 2027, Dentist')).toBeOnTheScreen();
  await selectOption('List');
  expect(
    screen.getByLabelText('Dentist, Saturday, 9 January 2027, 10:00 to 11:00, Personal'),
  ).toBeOnTheScreen();
});

test('acceptance 3: List mode is remembered', async () => {
  const services = await launchApp();
  await selectOption('List');
  await relaunchApp(services);
  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});

test.each([
  [{ translationX: -200, velocityX: 0 }, 'February 2027'],
  [{ translationX: 40, velocityX: 900 }, 'December 2026'],
  [{ translationX: -40, velocityX: 0 }, 'January 2027'],
])('a swipe of %j shows %s', async (event, expected) => {
  await launchApp();
  await fireGesture('month-swipe', event);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a long-press opens the editor on that day', async () => {
  await launchApp();
  await fireGesture('day-long-press', { x: 150, y: 300 });
  expect(screen.getByLabelText('Start date, Wed, 13 Jan 2027')).toBeOnTheScreen();
});

test('the back button closes the Day sheet', async () => {
  await launchApp();
  await pressButton(/, 12 January/);
  fireEvent(screen.getByTestId('modal'), 'requestClose');
  await flushUpdates();
  expect(screen.queryByText('Tuesday, 12 January')).toBeNull();
});

test('today moves on at midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-31T23:59+01:00'));
  await launchApp();
  await advanceTime(60_000);
  expect(screen.getByLabelText('Monday, 1 February 2027, Today')).toBeOnTheScreen();
  await pressButton('Add event');
  expect(screen.getByLabelText('Start date, Mon, 1 Feb 2027')).toBeOnTheScreen();
});

test('a change of zone applies on return to the app', async () => {
  const services = await launchApp({
    events: [buildEvent({ title: 'Call', start: '2027-01-12T20:00' })],
  });
  services.readLocale.mockReturnValue({ ...DEFAULT_LOCALE, zone: 'Asia/Tokyo' });
  await returnToForeground();
  expect(screen.getByLabelText('Wednesday, 13 January 2027, Call')).toBeOnTheScreen();
});
