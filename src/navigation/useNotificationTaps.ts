import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRunChange } from '../hooks/useRunChange';
import { useServices } from '../hooks/useServices';
import { openArrivalAlert } from '../store/thunks/alertThunks';

/** Opens Now at the place of a tapped arrival alert. An editor with unsaved input asks first. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { alertGateway } = useServices();
  const runChange = useRunChange();

  const openPlace = useEffectEvent(async (placeId: string) => {
    const result = await runChange(openArrivalAlert(placeId));
    if (result.isStored && result.value) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Now' }));
    }
  });

  useEffect(() => alertGateway.onNotificationTap((placeId) => openPlace(placeId)), [alertGateway]);
}
