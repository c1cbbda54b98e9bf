import { startTransition, useCallback, useMemo, useState } from 'react';
import { useToday, useViewStore } from '../../context/AppContext';
import { createAgenda, findAnchorIndex, getCenterPage } from '../../util/core/agenda';
import { getMonth } from '../../util/core/days';
import { useDaySource } from './useDaySource';

/** Returns the loaded rows of the list, which follow the row passed to `handleTopRowChange`. */
export function useAgendaWindow() {
  const { today } = useToday();
  const daySource = useDaySource();
  const setVisibleMonth = useViewStore((state) => state.setVisibleMonth);
  const getAnchorDay = useViewStore((state) => state.getAnchorDay);
  const [anchorDay] = useState(getAnchorDay);
  const [centerPage, setCenterPage] = useState(0);

  const agenda = useMemo(
    () => createAgenda(daySource, { anchorDay, today }),
    [anchorDay, daySource, today],
  );
  const agendaWindow = useMemo(() => agenda.getWindow(centerPage), [agenda, centerPage]);
  const [initialIndex] = useState(() => findAnchorIndex(agendaWindow.rows, anchorDay));

  const handleTopRowChange = useCallback(
    ({ item: { day } }) => {
      setVisibleMonth(getMonth(day));
      startTransition(() => setCenterPage(getCenterPage(anchorDay, day)));
    },
    [anchorDay, setVisibleMonth],
  );

  return { ...agendaWindow, initialIndex, handleTopRowChange };
}
