import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Routine } from '../../content/routines';
import { spacing } from '../../theme';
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

export function RoutineCard({ routine, onPress }: RoutineCardProps): ReactElement {
  const window = useWindowDimensions();
  return (
    <PressableScale onPress={() => onPress()}>
      <Card style={styles.card}>
        <PoseImage imageKey={routine.image} width={window.width < 360 ? 72 : 112} />
        <View style={styles.text}>
          <AppText variant="subheading">{routine.name}</AppText>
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
