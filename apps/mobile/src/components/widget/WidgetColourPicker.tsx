import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WIDGET_PALETTES } from '../../domain/widgetPalettes';
import { WIDGET_COLOURS, type WidgetColour } from '../../domain/widgetSettings';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { PressableScale } from '../ui/PressableScale';
import { WidgetGradient } from './WidgetGradient';

/** A narrower window has no room for six touch targets in a row, and gets two rows of three. */
const SINGLE_ROW_MIN_WINDOW_WIDTH = 350;

interface WidgetColourPickerProps {
  value: WidgetColour;
  onChange(colour: WidgetColour): void;
}

export function WidgetColourPicker({ value, onChange }: WidgetColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WINDOW_WIDTH;
  return (
    <View role="radiogroup" aria-label={t('widget.settings.colour')} style={styles.group}>
      {WIDGET_COLOURS.map((colour) => {
        const palette = WIDGET_PALETTES[colour];
        const isSelected = colour === value;
        return (
          <PressableScale
            key={colour}
            role="radio"
            aria-label={t(`widget.colours.${colour}`)}
            aria-checked={isSelected}
            style={[styles.option, { flexBasis: isSingleRow ? '16%' : '33%' }]}
            onPress={() => onChange(colour)}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.swatch}>
                <WidgetGradient palette={palette} borderRadius={radii.pill} />
                {isSelected && <CheckMark color={palette.title} />}
              </View>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

/** `Icon` takes only theme colours, and this one must contrast with its swatch in both themes. */
function CheckMark({ color }: { color: string }): ReactElement {
  return (
    <View>
      <Svg aria-hidden width={20} height={20} viewBox="0 0 20 20">
        <Path
          d="M4 10.5l4 4 8-8.5"
          fill="none"
          stroke={color}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  option: { flexGrow: 1, alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    borderRadius: radii.pill,
  },
}));
