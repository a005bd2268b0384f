import { useState } from 'react';
import type { ReactElement } from 'react';
import { RestoreButton } from '../components/backup/RestoreButton';
import { LocationStep } from '../components/onboarding/LocationStep';
import { PresetStep } from '../components/onboarding/PresetStep';
import { ScrollScreen } from '../components/ui/ScrollScreen';
import type { PresetId } from '../domain/types';
import { useRunChange } from '../hooks/useRunChange';
import { useToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routes';
import { finishOnboarding } from '../store/thunks/onboardingThunks';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const runChange = useRunChange();
  const showToast = useToast();
  const [presetId, setPresetId] = useState<PresetId | null>(null);

  function openTabs(message: string | null): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast(message === null ? null : { message });
  }

  async function submitChoices(chosenPresetId: PresetId, requestsLocation: boolean): Promise<void> {
    const result = await runChange(finishOnboarding(chosenPresetId, requestsLocation));
    if (!result.isStored) return;
    if (result.value.locationEnabled) openTabs(null);
    else
      openTabs(
        requestsLocation
          ? 'Location is off. Pick your place above.'
          : 'Tap your place above to change it.',
      );
  }

  return (
    <ScrollScreen>
      {presetId === null ? (
        <>
          <PresetStep onSelect={setPresetId} />
          <RestoreButton onRestored={openTabs} />
        </>
      ) : (
        <LocationStep
          onAllow={() => submitChoices(presetId, true)}
          onDecline={() => submitChoices(presetId, false)}
          onBack={() => setPresetId(null)}
        />
      )}
    </ScrollScreen>
  );
}
