import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

export function useOpenOccurrence() {
  const navigation = useNavigation();
  return useCallback(
    ({ eventId, originalStart }) => {
      Keyboard.dismiss();
      navigation.navigate('EventDetail', { eventId, originalStart });
    },
    [navigation],
  );
}
