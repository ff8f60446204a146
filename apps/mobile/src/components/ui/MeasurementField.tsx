import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MeasurementError, MeasurementInput } from '../../domain/measurementInput';
import type { Scale, Unit } from '../../domain/measurements';
import { formatMeasurementError } from '../../i18n/measurementText';
import { spacing } from '../../theme';
import { FormField } from './FormField';
import { TextBox } from './TextBox';

interface MeasurementFieldProps {
  label: string;
  scale: Scale;
  input: MeasurementInput;
  onChange(input: MeasurementInput): void;
  error: MeasurementError | null;
  style?: StyleProp<ViewStyle>;
}

/** One box for kilograms, pounds or centimetres, and two for stones or feet. */
export function MeasurementField({
  label,
  scale,
  input,
  onChange,
  error,
  style,
}: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();

  const renderBox = (part: keyof MeasurementInput, unit: Unit): ReactElement => (
    <TextBox
      label={t('common.measurement.inputLabel', { label, unit: t(`common.unitNames.${unit}`) })}
      unit={t(`common.units.${unit}`)}
      inputMode={part === 'major' ? 'numeric' : 'decimal'}
      returnKeyType="done"
      isInvalid={error !== null}
      value={input[part]}
      onChangeText={(text) => onChange({ ...input, [part]: text })}
      style={styles.box}
    />
  );

  return (
    <FormField label={label} error={error && formatMeasurementError(error, scale)} style={style}>
      <View style={styles.row}>
        {scale.major && renderBox('major', scale.major.unit)}
        {renderBox('value', scale.unit)}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  box: { flex: 1 },
});
