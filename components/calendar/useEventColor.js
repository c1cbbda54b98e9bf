import { useCalendarStore } from '../../context/AppContext';
import { findColor } from '../../util/core/colors';

export function useEventColor(colorId) {
  return useCalendarStore((state) => findColor(state.colors, colorId));
}
