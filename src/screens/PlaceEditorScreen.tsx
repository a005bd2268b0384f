import Trash from 'lucide-react-native/icons/trash-2';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrivalAlertCard } from '../components/places/ArrivalAlertCard';
import { PinCard } from '../components/places/PinCard';
import { PlaceIdentityCard } from '../components/places/PlaceIdentityCard';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { PageHeader } from '../components/ui/PageHeader';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SPACING } from '../constants/theme';
import { usePlaceForm } from '../hooks/usePlaceForm';
import { useScrollEdge } from '../hooks/useScrollEdge';
import type { RootScreenProps } from '../navigation/routes';

const KIND_SEGMENTS = [
  { value: 'physical', label: 'Physical' },
  { value: 'online', label: 'Online' },
] as const;

// Leaves room for the error below the focused field.
const KEYBOARD_CLEARANCE = 64;

export function PlaceEditorScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceEditor'>): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  const { placeId, pinsCurrentLocation = false } = route.params;
  const insets = useSafeAreaInsets();
  const form = usePlaceForm(placeId);

  return (
    <Screen>
      <PageHeader
        title={form.isNew ? 'New place' : 'Edit place'}
        leading={<Button label="Cancel" variant="plain" onPress={() => navigation.goBack()} />}
        trailing={<Button label="Save" onPress={form.submitPlace} />}
      />
      {form.saveError && <Banner tone="danger" message={form.saveError} style={styles.saveError} />}
      <KeyboardAwareScrollView
        {...scrollEdgeProps}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
      >
        <PlaceIdentityCard form={form} />
        <SegmentedControl
          label="Kind"
          segments={KIND_SEGMENTS}
          value={form.values.kind}
          onChange={form.setKind}
        />
        {form.values.kind === 'physical' ? (
          <>
            <PinCard form={form} locatesOnMount={pinsCurrentLocation && !form.pin} />
            <ArrivalAlertCard form={form} />
          </>
        ) : (
          <Banner
            tone="neutral"
            icon={Wifi}
            message="Its tasks are available whenever this phone is online."
          />
        )}
        {!form.isNew && (
          <Button
            label="Delete place"
            icon={Trash}
            variant="destructiveTinted"
            shape="large"
            onPress={form.confirmDeletion}
          />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveError: { marginHorizontal: SPACING.page, marginBottom: 12 },
  content: { gap: 12, paddingHorizontal: SPACING.page },
});
