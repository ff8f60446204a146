import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingWeekImage } from '../../components/today/FloatingWeekImage';
import { MoonPhaseRing } from '../../components/today/MoonPhaseRing';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { BrandMark } from '../../components/ui/BrandMark';
import { Footnote } from '../../components/ui/Footnote';
import { FullMoon } from '../../components/ui/FullMoon';
import { GradientFill } from '../../components/ui/GradientFill';
import { LightStatusBar } from '../../components/ui/LightStatusBar';
import { clamp } from '../../domain/clamp';
import { MOON_COUNT } from '../../domain/gestation';
import { useIsLayoutNarrow } from '../../hooks/useIsLayoutNarrow';
import type { RootStackParamList } from '../../navigators/routes';
import { spacing, useTheme } from '../../theme';

const ILLUSTRATED_WEEK = 22;
/** The height of the logo, text and buttons, which share the screen with the image. */
const SURROUNDING_HEIGHT = 560;

export function WelcomeScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Welcome'>): ReactElement {
  const { isAfterDeletion } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isNarrow = useIsLayoutNarrow();
  const imageSize = clamp(height - SURROUNDING_HEIGHT, 128, 270);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <GradientFill colors={[colors.heroStart, colors.heroEnd]} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          {!isAfterDeletion && <BrandMark height={32} />}
          <AppText variant="heading" color="onHero">
            {t('common.appName')}
          </AppText>
        </View>
        <MoonPhaseRing centerSize={imageSize} litCount={MOON_COUNT} isInProgress>
          {isAfterDeletion ? (
            <FullMoon diameter={imageSize * 0.86} />
          ) : (
            <FloatingWeekImage week={ILLUSTRATED_WEEK} size={imageSize} />
          )}
        </MoonPhaseRing>
        <View style={styles.column}>
          <AppText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            color="onHero"
            align="center"
          >
            {t('onboarding.headline')}
          </AppText>
          <AppText variant={isNarrow ? 'body' : 'bodyLarge'} color="onHeroMuted" align="center">
            {t('onboarding.introduction')}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <ActionButton
          label={t('onboarding.start')}
          variant="onHero"
          onPress={() => navigation.navigate('Dates')}
        />
        <ActionButton
          label={t('onboarding.restore')}
          variant="onHeroPlain"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
        <Footnote icon="lock-outline" text={t('onboarding.noAccount')} color="onHeroMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  column: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  actions: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
});
