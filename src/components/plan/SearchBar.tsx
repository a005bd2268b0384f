import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppTextInput } from '../ui/AppTextInput';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onCancel: () => void;
}

export function SearchBar({ query, onChangeQuery, onCancel }: SearchBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon icon={Search} size={18} />
        <AppTextInput
          role="searchbox"
          label="Search tasks"
          placeholder="Search tasks"
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {query !== '' && (
          <Button
            label="Clear search"
            icon={CircleX}
            isIconOnly
            variant="plain"
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 10,
    paddingBottom: SPACING.gap,
    paddingLeft: SPACING.page,
    paddingRight: SPACING.page / 2,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.muted,
  },
  input: { flex: 1, minWidth: 0 },
}));
