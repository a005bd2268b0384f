import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import type { AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends AppTextInputProps {
  error?: string;
}

export function TextField({ error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.label}>
        {props.label}
      </AppText>
      <AppTextInput style={[styles.input, error !== undefined && styles.invalidInput]} {...props} />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  input: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.danger },
}));
