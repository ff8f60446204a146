import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';

interface DiaryMessageProps {
  subtitle?: string;
  picture: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children: ReactNode;
}

/** The Photos tab when it shows no grid. */
export function DiaryMessage({
  subtitle,
  picture,
  title,
  message,
  children,
}: DiaryMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader variant="tab" title={t('photos.diary.title')} subtitle={subtitle} />}
    >
      <View style={styles.content}>
        <View style={styles.picture}>{picture}</View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText align="center" style={styles.message}>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  message: { marginHorizontal: spacing.lg },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 302,
    gap: spacing.md,
    marginTop: spacing.lg,
  },
});
