import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Routine } from '../../content/routines';
import { ROW_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { PressableScale } from '../ui/PressableScale';
import { PoseImage } from './PoseImage';
import { RoutineDetails } from './RoutineDetails';

interface RoutineCardProps {
  routine: Routine;
  onPress(): void;
}

/** The part of the window's width that everything but the picture needs. */
const RESERVED_WIDTH = 266;
const MAX_IMAGE_WIDTH = 112;

export function RoutineCard({ routine, onPress }: RoutineCardProps): ReactElement {
  const window = useWindowDimensions();
  const imageWidth = Math.min(window.width - RESERVED_WIDTH, MAX_IMAGE_WIDTH);
  return (
    <PressableScale onPress={() => onPress()}>
      <Card style={styles.card}>
        <PoseImage imageKey={routine.image} width={imageWidth} />
        <View style={styles.text}>
          <AppText variant="subheading" maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}>
            {routine.name}
          </AppText>
          <RoutineDetails routine={routine} />
        </View>
        <IconTile icon="play" shape="circle" />
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
