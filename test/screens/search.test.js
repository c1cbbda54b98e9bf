import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../dev/sampleRecords';
import { advanceTime, enterText, launchApp, pressButton } from '../support/appDriver';

async function searchFor(query) {
  await launchApp({ events: [buildEvent({ title: 'Café', start: '2027-01-31' })] });
  await pressButton('Search');
  await enterText('Search events', query);
}

test('a query without matches has an empty state', async () => {
  await searchFor('dent');
  expect(screen.getByText('No matching events.')).toBeOnTheScreen();
});

test('a result moves to Past at midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-31T23:59+01:00'));
  await searchFor('cafe');
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText('Past')).toBeOnTheScreen();
});
