import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ArticleSource } from '../../content/articles';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { showSnackbar } from '../ui/Snackbar';

export function SourceList({ sources }: { sources: readonly ArticleSource[] }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();

  const openSource = async (url: string): Promise<void> => {
    try {
      await links.openUrl(url);
    } catch {
      showSnackbar({ message: t('guides.linkFailed'), icon: 'link-off' });
    }
  };

  return (
    <GroupedList title={t('guides.sources')}>
      {sources.map(({ title, url }) => (
        <PressableScale
          key={url}
          role="link"
          aria-label={title}
          style={styles.row}
          onPress={() => openSource(url)}
        >
          <View style={styles.text}>
            <AppText variant="caption" color="textStrong">
              {title}
            </AppText>
            <AppText variant="caption">{url}</AppText>
          </View>
          <Icon name="open-in-new" color="accent" size={20} />
        </PressableScale>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
