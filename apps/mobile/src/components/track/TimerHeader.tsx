import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '../../hooks/useIsLayoutNarrow';
import { spacing, useTheme } from '../../theme';
import { CallButton } from '../help/CallButton';
import { BulletList } from '../ui/BulletList';
import { IconButton } from '../ui/IconButton';
import { ModalSheet } from '../ui/ModalSheet';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SheetHeader } from '../ui/SheetHeader';

interface TimerHeaderProps {
  tool: 'kicks' | 'contractions';
  subtitle: string;
  /** False when the screen shows only history, with no hero and no instructions. */
  hasTimer: boolean;
}

/** Stays fixed above the hero, so that the status bar keeps a dark background on scroll. */
export function TimerHeader({ tool, subtitle, hasTimer }: TimerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsLayoutNarrow();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const title = t(`track.${tool}.title`);
  const helpTitle = t(`track.${tool}.helpTitle`);
  const closeHelp = (): void => setIsHelpOpen(false);

  if (!hasTimer) {
    return <ScreenHeader title={title} subtitle={subtitle} />;
  }
  return (
    <View style={{ backgroundColor: colors.heroStart }}>
      <ScreenHeader
        variant="hero"
        title={title}
        subtitle={subtitle}
        action={
          <View style={isNarrow && styles.narrowAction}>
            <IconButton
              icon="information-outline"
              label={helpTitle}
              variant={isNarrow ? 'onHeroPlain' : 'onHero'}
              onPress={() => setIsHelpOpen(true)}
            />
          </View>
        }
      />
      {isHelpOpen && (
        <ModalSheet label={helpTitle} onClose={closeHelp}>
          <SheetHeader title={helpTitle} onClose={closeHelp} />
          <BulletList
            items={t(`track.${tool}.helpItems`, { returnObjects: true })}
            markerColor="accent"
          />
          <CallButton />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Gives the title the width of the unfilled button's padding.
  narrowAction: { marginHorizontal: -spacing.md },
});
