import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Card } from '../components/ui/Card';
import { CardGroup } from '../components/ui/CardGroup';
import { GroupLabel } from '../components/ui/GroupLabel';
import { ListRow } from '../components/ui/ListRow';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { Segment } from '../components/ui/SegmentedControl';
import { Sheet } from '../components/ui/Sheet';
import { getPlaceStyle } from '../constants/placeStyles';
import { formatOverride } from '../domain/currentPlace';
import type { OverrideExpiry } from '../domain/currentPlace';
import { formatAvailableHere } from '../domain/taskLabels';
import { useAppSelector } from '../hooks/useAppStore';
import { useContextPicker } from '../hooks/useContextPicker';
import { useSheet } from '../hooks/useSheet';
import type { RootScreenProps } from '../navigation/routes';
import { selectLabelContext } from '../store/selectors/deviceSelectors';
import { selectAvailableCountsByPlace } from '../store/selectors/placeSelectors';

const EXPIRY_SEGMENTS: Segment<OverrideExpiry>[] = [
  { value: 'hour', label: '1 hour' },
  { value: 'tonight', label: 'Until tonight' },
  { value: 'indefinite', label: 'Indefinite' },
];

export function ContextPickerScreen({
  navigation,
}: RootScreenProps<'ContextPicker'>): ReactElement {
  const sheet = useSheet(navigation.goBack);
  const picker = useContextPicker(sheet.close);
  const placeCounts = useAppSelector(selectAvailableCountsByPlace);
  const labelContext = useAppSelector(selectLabelContext);
  const { mode, place: currentPlace } = picker.currentPlace;

  return (
    <Sheet
      controller={sheet}
      title="Where are you?"
      subtitle={formatOverride(picker.currentPlace, labelContext)}
      footer={
        <>
          <GroupLabel>Keep the place I pick</GroupLabel>
          <SegmentedControl
            label="Keep the place I pick"
            segments={EXPIRY_SEGMENTS}
            value={picker.expiry}
            onChange={picker.selectExpiry}
          />
        </>
      }
    >
      {picker.automaticStatus !== null && (
        <Card>
          <ListRow
            role="radio"
            icon={LocateFixed}
            tone={mode === 'auto' ? 'accent' : 'neutral'}
            title="Automatic"
            subtitle={picker.automaticStatus}
            isChecked={mode === 'auto'}
            onPress={picker.selectAutomatic}
          />
        </Card>
      )}
      <CardGroup role="radiogroup" aria-label="Places">
        {placeCounts.map(({ place, taskCount }) => (
          <ListRow
            key={place.id}
            role="radio"
            {...getPlaceStyle(place)}
            title={place.name}
            subtitle={
              taskCount > 0 ? formatAvailableHere(taskCount) : 'No tasks for this place now'
            }
            isChecked={mode === 'manual' && place.id === currentPlace?.id}
            onPress={() => picker.selectPlace(place.id)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
