import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  CONTROL_HEIGHT,
  createThemedStyles,
  DEFAULT_FONT_SCALE_LIMIT,
  fonts,
  ROW_FONT_SCALE_LIMIT,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  /** A string, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && !isDestructive;
  const fontScaleLimit = leading ? ROW_FONT_SCALE_LIMIT : DEFAULT_FONT_SCALE_LIMIT;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={fontScaleLimit}
            color={isDestructive ? 'critical' : 'textStrong'}
            style={!leading && subtitle === undefined && styles.settingTitle}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimit}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceTint },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
  settingTitle: { fontFamily: fonts.semiBold },
}));
