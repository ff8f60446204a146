import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MeasurementInput } from '../../domain/measurementInput';
import type { Scale } from '../../domain/measurements';
import { createThemedStyles, fonts, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

interface NumberInputProps {
  /** Read by screen readers, with the name of each unit. */
  label: string;
  scale: Scale;
  input: MeasurementInput;
  onChange(input: MeasurementInput): void;
  onStep(direction: 1 | -1): void;
  error: string | null;
}

const MAX_LENGTH = 7;
/** The font's widest digit, 0. A narrower input would truncate a value such as 80 on iOS. */
const CHARACTER_WIDTH_EM = 0.56;
const CARET_WIDTH = 2;
/** Font sizes as fractions of the window width, so that the longest valid value fits. */
const ONE_PART_FONT_RATIO = 0.15;
const TWO_PART_FONT_RATIO = 0.1;
const MAX_FONT_SIZE = 64;

/** A large measurement that can be typed, or stepped with − and +. */
export function NumberInput({
  label,
  scale,
  input,
  onChange,
  onStep,
  error,
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const fontRatio = scale.major ? TWO_PART_FONT_RATIO : ONE_PART_FONT_RATIO;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.round(window.width * fontRatio));
  const parts = [
    ...(scale.major ? [{ name: 'major', unit: scale.major.unit } as const] : []),
    { name: 'value', unit: scale.unit } as const,
  ];

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('common.numberInput.decrease')}
          variant="tonal"
          onPress={() => onStep(-1)}
        />
        <View style={[styles.value, error !== null && styles.invalidValue]}>
          {parts.map(({ name, unit }) => (
            <Fragment key={name}>
              <AppTextInput
                accessibilityLabel={t('common.measurement.inputLabel', {
                  label,
                  unit: t(`common.unitNames.${unit}`),
                })}
                inputMode={name === 'major' ? 'numeric' : 'decimal'}
                returnKeyType="done"
                placeholder="0"
                selectTextOnFocus
                maxLength={MAX_LENGTH}
                maxFontSizeMultiplier={1}
                value={input[name]}
                onChangeText={(text) => onChange({ ...input, [name]: text })}
                style={[
                  styles.input,
                  {
                    fontSize,
                    width: input[name].length * fontSize * CHARACTER_WIDTH_EM + CARET_WIDTH,
                  },
                ]}
              />
              <AppText
                aria-hidden
                variant={scale.major ? 'label' : 'heading'}
                color="textMuted"
                maxFontSizeMultiplier={1}
              >
                {t(`common.units.${unit}`)}
              </AppText>
            </Fragment>
          ))}
        </View>
        <IconButton
          icon="plus"
          label={t('common.numberInput.increase')}
          variant="tonal"
          onPress={() => onStep(1)}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  invalidValue: { borderBottomColor: colors.critical },
  input: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    color: colors.textStrong,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
