import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FormFieldProps {
  label: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above its controls, and their error below. */
export function FormField({ label, error, style, children }: FormFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="textDefault">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
