import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getWeekImages } from '../../content/weeks';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Illustration } from '../ui/Illustration';

const DESIGN_WIDTH = 390;
const DISC_DIAMETER = 258;
/** On a shorter screen the prints would push the buttons below them out of view. */
const MIN_WINDOW_HEIGHT = 640;

/** In drawing order, with sizes and offsets for a screen of `DESIGN_WIDTH`. */
const PRINTS = [
  { week: 12, size: 96, offsetX: -110, offsetY: 12, degrees: -9 },
  { week: 36, size: 96, offsetX: 110, offsetY: 12, degrees: 9 },
  { week: 24, size: 124, offsetX: 0, offsetY: -8, degrees: 0 },
];

/** Three photo prints of a growing bump. It must not appear after a loss. */
export function BumpPrints(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  const scale = Math.min(1, width / DESIGN_WIDTH);
  const diameter = DISC_DIAMETER * scale;
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter }]}>
      <GradientFill
        colors={[colors.accentSoft, colors.secondarySoft]}
        borderRadius={diameter / 2}
      />
      {PRINTS.map(({ week, size, offsetX, offsetY, degrees }) => {
        const transform = [
          { translateX: offsetX * scale },
          { translateY: offsetY * scale },
          { rotate: `${degrees}deg` },
        ];
        return (
          <View key={week} style={[styles.print, { transform }]}>
            <View style={[styles.picture, { width: size * scale, height: size * scale }]}>
              <Illustration source={getWeekImages(week).body} width={size * scale * 1.25} />
            </View>
            <AppText
              variant="tabLabel"
              color="textDefault"
              align="center"
              maxFontSizeMultiplier={1}
            >
              {t('common.week', { week })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
  print: {
    position: 'absolute',
    gap: spacing.xs,
    padding: 7,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    ...(isDark ? elevation.card : { boxShadow: '0 8px 20px rgba(60, 20, 130, 0.16)' }),
  },
  picture: {
    alignItems: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: '#EFE7FD',
  },
}));
