import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenOccurrence() {
  const navigation = useNavigation();
  return useCallback(
    ({ eventId, originalStart }) => navigation.navigate('EventDetail', { eventId, originalStart }),
    [navigation],
  );
}
