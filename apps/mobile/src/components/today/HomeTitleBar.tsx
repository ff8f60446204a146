import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { IconButton } from '../ui/IconButton';

interface HomeTitleBarProps {
  title: string;
  detail?: string;
  hasLogo?: boolean;
}

const FONT_SCALE_LIMIT = 1.15;

export function HomeTitleBar({ title, detail, hasLogo = false }: HomeTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {hasLogo && <BrandMark height={30} />}
      <View style={styles.titles}>
        <AppText variant="subheading" color="onHero" maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="onHeroMuted" maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
            {detail}
          </AppText>
        )}
      </View>
      <IconButton
        icon="cog-outline"
        label={t('today.settings')}
        variant="onHeroPlain"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
