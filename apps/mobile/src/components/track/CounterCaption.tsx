import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface CounterCaptionProps {
  text: string;
  variant: TextVariant;
  icon?: IconName;
}

const FONT_SCALE_LIMIT = 1.15;

/** A line of text inside `CounterButton`, whose fixed size limits the font scale. */
export function CounterCaption({ text, variant, icon }: CounterCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color="onCounterButton" size={22} />}
      <AppText variant={variant} color="onCounterButton" maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
