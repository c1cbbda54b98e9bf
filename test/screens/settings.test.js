import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../dev/sampleRecords';
import { enterText, launchApp, pressButton, selectOption } from '../support/appDriver';
import { buildWeeklyRule } from '../support/calendar';

test('a new week start moves no appointment', async () => {
  const rule = buildWeeklyRule([0, 6], { interval: 2, count: 4 });
  await launchApp({ events: [buildEvent({ title: 'Shift', start: '2027-01-02', rule })] });
  await pressButton('Settings');
  await selectOption('Sunday');
  await pressButton('Back');
  expect(screen.getByLabelText('Sunday, 27 December 2026')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, (2|3|16|17) January 2027, Shift/)).toHaveLength(4);
});

test('a repeated color name is refused', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('Add color');
  await enterText('Name', 'WORK');
  await pressButton('Save');
  expect(screen.getByText('There is already a color named “Work”.')).toBeOnTheScreen();
});

test('the last color cannot be deleted', async () => {
  await launchApp();
  for (const name of ['Settings', 'Work', 'Delete', 'Delete color', 'Personal'])
    await pressButton(name);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
