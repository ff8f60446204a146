import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { PressableScale } from '../components/ui/PressableScale';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../theme';
import type { TabName } from './routes';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress(name: TabName): void;
}

const ICONS: Record<TabName, { default: IconName; selected: IconName }> = {
  Today: { default: 'moon-waxing-crescent', selected: 'moon-waxing-crescent' },
  Guides: { default: 'book-open-page-variant-outline', selected: 'book-open-page-variant' },
  Exercise: { default: 'yoga', selected: 'yoga' },
  Track: { default: 'heart-pulse', selected: 'heart-pulse' },
  Photos: { default: 'image-multiple-outline', selected: 'image-multiple' },
};

/** iOS has no trait for the `tab` role, so VoiceOver would read the tabs as plain text. */
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** Five labels share the width of the smallest phone. */
const FONT_SCALE_LIMIT = 1.15;

export const TabButton = memo(function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <PressableScale
      role={ROLE}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => onPress(name)}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={ICONS[name][isSelected ? 'selected' : 'default']} color={color} />
      </View>
      <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, minHeight: MIN_TOUCH_TARGET + spacing.xs, alignItems: 'center', gap: 2 },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIconPill: { backgroundColor: colors.accentSoft },
}));
