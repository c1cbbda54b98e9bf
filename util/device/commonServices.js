import AsyncStorage from '@react-native-async-storage/async-storage';
import { filePickers } from './filePickers';
import { links } from './links';
import { readLocale } from './locale';
import { subscribeToNetwork } from './network';

/** The services whose real implementation runs under every entry point. */
export const commonServices = {
  storage: AsyncStorage,
  filePickers,
  links,
  readLocale,
  subscribeToNetwork,
};
