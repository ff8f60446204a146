import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { UrgentHelpLink } from '../help/UrgentHelpLink';

/** The safety advice under a timer, followed by the link to every warning sign. */
export function TimerNotices({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.notices}>
      {children}
      <UrgentHelpLink />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
