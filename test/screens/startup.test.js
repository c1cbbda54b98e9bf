import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { buildEvent } from '../../dev/sampleRecords';
import { searchEvents } from '../../util/core/search';
import { launchApp, pressButton } from '../support/appDriver';
import { createTestServices, seedEvents } from '../support/services';

jest.mock('expo-splash-screen');
jest.mock('../../util/core/search');

test('the splash stays until storage is read', async () => {
  const services = createTestServices();
  services.storage.getAllKeys = () => new Promise(() => {});
  await launchApp({ services });
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('a failed read releases the splash and offers Retry', async () => {
  const services = createTestServices();
  await seedEvents(services, [buildEvent({ start: '2027-01-12' })]);
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('EIO'));
  await launchApp({ services });
  expect(hideSplashScreen).toHaveBeenCalled();
  await pressButton('Retry');
  expect(screen.getByLabelText('Tuesday, 12 January 2027, Event')).toBeOnTheScreen();
});

test.each([
  ['version', '2', /saved by a newer version/],
  ['events/0', '{"id"', /Some saved events couldn’t be read/],
  ['settings', '[]', /Some saved settings couldn’t be read/],
  ['colors', '\0\0', /Some saved colors couldn’t be read/],
])('the stored %s %j gets a message and stays unchanged', async (key, value, expected) => {
  const services = createTestServices();
  await services.storage.setItem(`dayribbon/${key}`, value);
  await launchApp({ services });
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect([...services.storage.values.values()]).toEqual([value]);
});

test('a render error is reported and leads back to the calendar', async () => {
  const error = new Error('Render failure');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  searchEvents.mockImplementation(() => {
    throw error;
  });
  const { crashReporter } = await launchApp();
  await pressButton('Search');
  expect(crashReporter.record).toHaveBeenCalledWith(error);
  await pressButton('Back to calendar');
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});
