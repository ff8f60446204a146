import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { PressableScale } from '../ui/PressableScale';

export const UrgentHelpLink = memo(function UrgentHelpLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableScale style={styles.link} onPress={() => navigation.navigate('UrgentHelp')}>
      <IconTile icon="phone-in-talk" tone="critical" shape="circle" />
      <View style={styles.text}>
        <AppText variant="subheading" color="critical">
          {t('help.title')}
        </AppText>
        <AppText variant="caption" color="textDefault">
          {t('help.subtitle')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="critical" />
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.criticalOutline,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
