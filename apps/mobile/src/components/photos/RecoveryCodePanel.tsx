import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { formatRecoveryCode, maskRecoveryCode } from '../../domain/deviceIdentity';
import { useServices } from '../../hooks/useServices';
import { CONTROL_HEIGHT, createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { showSnackbar } from '../ui/Snackbar';
import { ButtonRow } from './ButtonRow';

interface RecoveryCodePanelProps {
  recoveryCode: string;
  /** Starts with the middle of the code hidden, and adds a button that shows it. */
  isMaskable?: boolean;
}

/** The code, with buttons to copy and share it. */
export function RecoveryCodePanel({
  recoveryCode,
  isMaskable = false,
}: RecoveryCodePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, sharing } = useServices();
  const [isMasked, setIsMasked] = useState(isMaskable);
  const [isCopied, setIsCopied] = useState(false);
  const code = formatRecoveryCode(recoveryCode);

  const copyCode = (): void => {
    clipboard.setText(code);
    // A snackbar would cover the buttons of the sheet that holds this panel.
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('photos.code.copied'));
  };
  const shareCode = (): void => {
    sharing
      .shareText(t('photos.code.shareMessage', { code }))
      .catch(() => showSnackbar({ message: t('photos.code.shareFailed'), icon: 'alert-circle' }));
  };

  return (
    <View style={styles.panel}>
      <View style={styles.box}>
        <AppText
          variant={isMaskable ? 'label' : 'subheading'}
          align={isMaskable ? 'left' : 'center'}
          selectable={!isMasked}
          style={styles.code}
        >
          {isMasked ? maskRecoveryCode(recoveryCode) : code}
        </AppText>
        {isMaskable && (
          <IconButton
            icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
            label={t(isMasked ? 'photos.code.show' : 'photos.code.hide')}
            variant="plain"
            onPress={() => setIsMasked(!isMasked)}
          />
        )}
      </View>
      <ButtonRow
        buttons={[
          {
            label: t(isCopied ? 'photos.code.copied' : 'photos.code.copy'),
            accessibilityLabel: t('photos.code.copyLabel'),
            icon: isCopied ? 'check' : 'content-copy',
            variant: 'tonal',
            onPress: copyCode,
          },
          {
            label: t('photos.code.share'),
            accessibilityLabel: t('photos.code.shareLabel'),
            icon: 'export-variant',
            variant: 'tonal',
            onPress: shareCode,
          },
        ]}
        isCompact
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.sm },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTint,
  },
  code: { flex: 1, paddingVertical: spacing.sm, letterSpacing: 0.3 },
}));
