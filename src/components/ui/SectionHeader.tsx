import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { formatNumber } from '../../domain/text';
import { AppText } from './AppText';
import { Tag } from './Tag';

interface SectionHeaderProps {
  title: string;
  /** Secondary text after the title, such as a date. */
  detail?: string;
  count?: number;
  countTone?: Tone;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  count,
  countTone = 'neutral',
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {detail !== undefined && <AppText color="textSecondary">{detail}</AppText>}
        {count !== undefined && <Tag shape="round" tone={countTone} text={formatNumber(count)} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 12 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
