import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Emblem } from '../ui/Emblem';

interface OnboardingIntroProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function OnboardingIntro({
  icon,
  tone,
  title,
  message,
}: OnboardingIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Emblem icon={icon} tone={tone} />
      <AppText role="heading" variant="screenTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 10, paddingTop: 16, paddingBottom: 18 },
  text: { maxWidth: 300, textAlign: 'center' },
  title: { marginTop: 10 },
});
