import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ArticleBlock, parseArticleBody } from '../../content/articleBody';
import { spacing } from '../../theme';
import { CallButton } from '../help/CallButton';
import { WarningSignsCard } from '../help/WarningSignsCard';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Icon } from '../ui/Icon';
import { TonalCard } from '../ui/TonalCard';

export function ArticleBody({ body }: { body: string }): ReactElement {
  return (
    <View style={styles.body}>
      {parseArticleBody(body).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

function Block({ block }: { block: ArticleBlock }): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return <AppText variant="bodyLarge">{block.text}</AppText>;
    case 'heading':
      return (
        <AppText role="heading" variant="heading" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'list':
      return <BulletList items={block.items} markerColor="accent" variant="bodyLarge" />;
    case 'emergency':
      return (
        <WarningSignsCard tone="critical" icon="ambulance" title={block.text} signs={block.items} />
      );
    case 'warning':
      return (
        <TonalCard tone="critical" style={styles.warning}>
          <View style={styles.warningRow}>
            <Icon name="phone-in-talk" color="critical" />
            <AppText color="textStrong" style={styles.warningText}>
              {block.text}
            </AppText>
          </View>
          <CallButton isCompact />
        </TonalCard>
      );
  }
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
  warning: { gap: spacing.md, marginVertical: spacing.xs },
  warningRow: { flexDirection: 'row', gap: spacing.md },
  warningText: { flex: 1 },
});
