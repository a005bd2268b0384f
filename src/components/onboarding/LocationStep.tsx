import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBackPress } from '../../hooks/useBackPress';
import { Button } from '../ui/Button';
import { CardGroup } from '../ui/CardGroup';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';

interface LocationStepProps {
  onAllow: () => void;
  onDecline: () => void;
  onBack: () => void;
}

export function LocationStep({ onAllow, onDecline, onBack }: LocationStepProps): ReactElement {
  useBackPress(onBack);
  return (
    <>
      <EmptyState
        titleVariant="screenTitle"
        icon={LocateFixed}
        tone="teal"
        title="A list that moves with&nbsp;you"
        message="With your location, the right tasks show up as you move between places."
      />
      <CardGroup style={styles.facts}>
        <ListRow
          icon={MapPin}
          tone="accent"
          title="Knows your places"
          subtitle="Pin a place once and it's detected"
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title="Stays on this phone"
          subtitle="No account, no server, no tracking"
        />
      </CardGroup>
      <Button label="Allow location" shape="large" onPress={onAllow} />
      <Button label="Choose place manually" variant="tinted" shape="large" onPress={onDecline} />
      <Button label="Back" variant="plain" onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: 12 },
});
