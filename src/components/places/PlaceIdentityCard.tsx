import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PLACE_STYLES } from '../../constants/placeStyles';
import { RADII, SPACING, TONES } from '../../constants/theme';
import type { PlaceIcon } from '../../domain/types';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { useTheme } from '../../hooks/useTheme';
import { AppTextInput } from '../ui/AppTextInput';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';

const ICON_CHOICES: { icon: PlaceIcon; label: string }[] = [
  { icon: 'home', label: 'House icon' },
  { icon: 'work', label: 'Briefcase icon' },
  { icon: 'shop', label: 'Shopping bag icon' },
  { icon: 'campus', label: 'Graduation cap icon' },
  { icon: 'library', label: 'Books icon' },
  { icon: 'gym', label: 'Dumbbell icon' },
];

export function PlaceIdentityCard({ form }: { form: PlaceForm }): ReactElement {
  const { colors } = useTheme();
  const { icon: selectedIcon, kind } = form.values;
  const defaultChoice =
    kind === 'online'
      ? ({ icon: 'online', label: 'Network icon' } as const)
      : ({ icon: 'pin', label: 'Pin icon' } as const);

  return (
    <Card style={styles.card}>
      <View style={styles.nameRow}>
        <IconCircle {...PLACE_STYLES[selectedIcon]} size={44} />
        <Controller
          control={form.control}
          name="name"
          render={({ field }) => (
            <AppTextInput
              ref={field.ref}
              label="Name"
              variant="section"
              placeholder="Name"
              autoCapitalize="words"
              autoFocus={form.isNew}
              value={field.value}
              onChangeText={field.onChange}
              style={styles.nameInput}
            />
          )}
        />
      </View>
      <FieldError message={form.errors.name?.message} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.iconScroller}
      >
        <View role="radiogroup" aria-label="Icon" style={styles.icons}>
          {[...ICON_CHOICES, defaultChoice].map(({ icon, label }) => {
            const placeStyle = PLACE_STYLES[icon];
            const isSelected = icon === selectedIcon;
            const borderColor = isSelected ? colors[TONES[placeStyle.tone].color] : 'transparent';
            return (
              <Touchable
                key={icon}
                role="radio"
                label={label}
                aria-checked={isSelected}
                onPress={() => form.setField('icon', icon)}
                style={[styles.iconChoice, { borderColor }]}
              >
                <IconCircle
                  icon={placeStyle.icon}
                  tone={isSelected ? placeStyle.tone : 'neutral'}
                  size={38}
                />
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.card },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  nameInput: { flex: 1, minWidth: 0 },
  iconScroller: { marginHorizontal: -SPACING.card },
  icons: { flexDirection: 'row', gap: 2, paddingHorizontal: SPACING.card },
  iconChoice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.round,
  },
});
