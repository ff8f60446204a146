import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppTextInput } from '../ui/AppTextInput';
import { useFieldStyles } from '../ui/fieldStyles';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
}

/** Bounds the cost of searching for pasted text. */
const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, placeholder, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focusedBox]}>
      <Icon name="magnify" color="textMuted" />
      <AppTextInput
        role="searchbox"
        accessibilityLabel={t('guides.search.label')}
        placeholder={placeholder}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.value, fieldStyles.input]}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('guides.search.clear')}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderColor: colors.outline,
  },
}));
