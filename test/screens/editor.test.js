import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { buildEvent } from '../../dev/sampleRecords';
import {
  advanceTime,
  enterText,
  flushUpdates,
  launchApp,
  openEvent,
  pressButton,
  pressControl,
  selectOption,
} from '../support/appDriver';
import { buildWeeklyRule } from '../support/calendar';
import { readStoredEvents } from '../support/services';

const SERIES = buildEvent({ title: 'Sync', start: '2027-01-05T09:00', rule: buildWeeklyRule([2]) });

async function startNewEvent(title) {
  const services = await launchApp();
  await pressButton('Add event');
  await enterText('Title', title);
  return services;
}

test('a missing title is displayed and announced', async () => {
  await startNewEvent(' ');
  await pressButton('Save');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
});

test('a double tap on Save creates one event', async () => {
  const services = await startNewEvent('Dentist');
  fireEvent.press(screen.getByText('Save'));
  await pressButton('Save');
  expect(await readStoredEvents(services)).toHaveLength(1);
});

test('a failed write keeps the form open for another attempt', async () => {
  const services = await startNewEvent('Dentist');
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Save');
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(await readStoredEvents(services)).toMatchObject([{ title: 'Dentist' }]);
});

test('the hardware back button asks before discarding changes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startNewEvent('Dentist');
  act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
  await flushUpdates();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('switching all-day on and off keeps the times', async () => {
  await startNewEvent('Dentist');
  await pressControl('switch', 'All day');
  await pressControl('switch', 'All day');
  expect(screen.getByLabelText('Start time, 10:00')).toBeOnTheScreen();
});

test('the picker stores its rule with the week start', async () => {
  const services = await startNewEvent('Rota');
  await pressButton(/^Repeat/);
  await selectOption('Every N weeks');
  await enterText('Weeks', '3');
  await pressButton('Done');
  await pressButton('Save');
  expect((await readStoredEvents(services))[0].rule).toEqual(buildWeeklyRule([5], { interval: 3 }));
});

test('Save without changes closes without the scope question', async () => {
  await launchApp({ events: [SERIES] });
  await openEvent('12 January', 'Sync');
  await pressButton('Edit');
  await pressButton('Save');
  expect(screen.getByText('Duplicate')).toBeOnTheScreen();
});

test('the editor works in the zone of the event and names it', async () => {
  await launchApp({ events: [{ ...SERIES, timeZone: 'America/New_York' }] });
  await openEvent('12 January', 'Sync');
  expect(screen.getByText('15:00 09:00 New York time')).toBeOnTheScreen();
  await pressButton('Edit');
  expect(screen.getByLabelText('Start time, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('New York time')).toBeOnTheScreen();
});

test('Undo expires after a few seconds', async () => {
  await launchApp({ events: [SERIES] });
  await openEvent('12 January', 'Sync');
  await pressButton('Delete');
  await pressButton('All events');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(8000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a tap on a closing sheet does not change the choice', async () => {
  await startNewEvent('Dentist');
  await pressButton(/^Start date/);
  fireEvent.press(screen.getByRole('radio', { name: 'Wednesday, 20 January 2027' }));
  await selectOption('Wednesday, 13 January 2027');
  expect(screen.getByLabelText('Start date, Wed, 20 Jan 2027')).toBeOnTheScreen();
});

test('a tap on an opening sheet selects nothing', async () => {
  const services = await launchApp({ events: [SERIES] });
  await openEvent('12 January', 'Sync');
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await pressButton('All events');
  expect(await readStoredEvents(services)).toEqual([SERIES]);
});
