import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { links } from '../../util/device/links';

jest.mock('expo-linking');

test('the location is percent-encoded into the map link', async () => {
  await links.openMap('Café (A&B) #2');
  const prefix = Platform.select({ ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' });
  expect(openURL).toHaveBeenCalledWith(`${prefix}Caf%C3%A9%20%28A%26B%29%20%232`);
});

test('rejects if no app handles the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler'));
  await expect(links.openWebPage('https://example.com')).rejects.toThrow('No handler');
});
