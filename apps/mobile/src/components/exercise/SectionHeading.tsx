import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
});
