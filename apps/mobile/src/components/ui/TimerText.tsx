import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimer } from '../../i18n/dateText';
import { type ColorName, type TextVariant, typography } from '../../theme';
import { AppText } from './AppText';

interface TimerTextProps {
  totalSeconds: number;
  variant: TextVariant;
  color?: ColorName;
}

/** The font has no tabular figures, so each digit gets a cell of this width in em. */
const DIGIT_WIDTH_EM = 0.54;

export function TimerText({ totalSeconds, variant, color }: TimerTextProps): ReactElement {
  const text = formatTimer(totalSeconds);
  const digitStyle = { minWidth: typography[variant].fontSize * DIGIT_WIDTH_EM };
  return (
    <View accessible role="timer" aria-label={text} style={styles.row}>
      {[...text].map((character, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          align="center"
          style={character !== ':' && digitStyle}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
