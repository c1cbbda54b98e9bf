import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

const MAP_SEARCH_URL = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';

/** Also escapes parentheses, which delimit a label in a geo: query. */
function encodeQuery(text) {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Each function rejects if no app can handle the link. */
export const links = {
  openWebPage: async (url) => openURL(url),
  openMap: async (location) => openURL(MAP_SEARCH_URL + encodeQuery(location)),
  openSystemSettings: async () => openSettings(),
};
