import type { ReactElement } from 'react';
import { CardGroup } from '../components/ui/CardGroup';
import { ListRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { getPlaceStyle } from '../constants/placeStyles';
import type { Place } from '../domain/types';
import { useAppSelector } from '../hooks/useAppStore';
import { useInitialTask } from '../hooks/useInitialTask';
import { useSheet } from '../hooks/useSheet';
import { useUndoableChange } from '../hooks/useUndoableChange';
import type { RootScreenProps } from '../navigation/routes';
import { selectPlaces } from '../store/selectors/placeSelectors';
import { changeTasks } from '../store/thunks/taskThunks';

export function TaskPlaceScreen({
  navigation,
  route,
}: RootScreenProps<'TaskPlace'>): ReactElement | null {
  const task = useInitialTask(route.params.taskId);
  const places = useAppSelector(selectPlaces);
  const runUndoableChange = useUndoableChange();
  const sheet = useSheet(navigation.goBack);
  if (!task) return null;

  const selectPlace = async (place: Place) => {
    const change = changeTasks([task.id], () => ({ placeId: place.id }));
    const canClose =
      place.id === task.placeId ||
      (await runUndoableChange(change, `Moved to ${place.name}: ${task.title}`));
    if (canClose) sheet.close();
  };

  return (
    <Sheet controller={sheet} title="Place" subtitle={task.title}>
      <CardGroup role="radiogroup" aria-label="Places">
        {places.map((place) => (
          <ListRow
            key={place.id}
            role="radio"
            title={place.name}
            {...getPlaceStyle(place)}
            isChecked={place.id === task.placeId}
            onPress={() => selectPlace(place)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
