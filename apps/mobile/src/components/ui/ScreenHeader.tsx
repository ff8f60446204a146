import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `tab` has a large title and no back button. `hero` is `stack` on the hero gradient. */
  variant?: 'stack' | 'tab' | 'hero';
  action?: ReactNode;
}

/** Includes the top safe-area inset. */
export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnHero = variant === 'hero';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {variant !== 'tab' && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          variant={isOnHero ? 'onHero' : 'outlined'}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            color={isOnHero ? 'onHero' : 'textStrong'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isOnHero ? 'onHeroMuted' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
