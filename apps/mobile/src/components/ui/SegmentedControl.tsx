import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'accent' : 'textDefault'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: 2,
    borderRadius: radii.card - spacing.xs,
  },
  selectedThumb: {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: '0 2px 6px rgba(60, 20, 130, 0.14)',
  },
}));
