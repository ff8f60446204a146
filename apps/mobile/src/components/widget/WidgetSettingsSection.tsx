import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WIDGET_PALETTES } from '../../domain/widgetPalettes';
import type { WidgetSettings } from '../../domain/widgetSettings';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { selectCurrentPregnancy } from '../../store/pregnanciesSlice';
import { buildWidgetEntry } from '../../store/widget/buildWidgetEntry';
import { syncWidget } from '../../store/widget/syncWidget';
import {
  selectWidgetSettings,
  widgetSettingsChanged,
} from '../../store/widget/widgetSettingsSlice';
import { selectHasWidgetSyncFailed } from '../../store/widget/widgetSyncSlice';
import { spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { GroupedList } from '../ui/GroupedList';
import { InlineNotice } from '../ui/InlineNotice';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from './SwitchRow';
import { WidgetColourPicker } from './WidgetColourPicker';
import { WidgetInstructionsSheet } from './WidgetInstructionsSheet';
import { WidgetPreviewPanel } from './WidgetPreviewPanel';

export function WidgetSettingsSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const pregnancy = useAppSelector(selectCurrentPregnancy);
  const today = useAppSelector(selectCurrentDate);
  const settings = useAppSelector(selectWidgetSettings);
  const hasSyncFailed = useAppSelector(selectHasWidgetSyncFailed);
  const [isInstructionsOpen, setIsInstructionsOpen] = useState(false);
  if (!pregnancy) {
    return null;
  }
  const isActive = pregnancy.pregnancyStatus === 'active';

  function changeSettings(changes: Partial<WidgetSettings>): void {
    haptics.play('selection');
    dispatch(widgetSettingsChanged(changes));
  }

  return (
    <>
      <GroupedList title={t('widget.settings.title')}>
        <WidgetPreviewPanel
          entry={buildWidgetEntry(pregnancy, settings, today)}
          palette={WIDGET_PALETTES[settings.colour]}
        />
        {hasSyncFailed && (
          <View style={styles.notice}>
            <InlineNotice
              tone="warning"
              icon="alert-outline"
              message={t('widget.settings.updateFailed')}
            >
              <ActionButton
                label={t('common.retry')}
                variant="tonal"
                onPress={() => void dispatch(syncWidget())}
              />
            </InlineNotice>
          </View>
        )}
        <WidgetColourPicker
          value={settings.colour}
          onChange={(colour) => changeSettings({ colour })}
        />
        {isActive && (
          <SwitchRow
            label={t('widget.settings.showDaysLeft')}
            isOn={settings.showDaysLeft}
            onChange={(showDaysLeft) => changeSettings({ showDaysLeft })}
          />
        )}
        {isActive && (
          <SwitchRow
            label={t('widget.settings.showBabySize')}
            isOn={settings.showBabySize}
            onChange={(showBabySize) => changeSettings({ showBabySize })}
          />
        )}
        <ListRow
          title={t('widget.instructions.open')}
          onPress={() => setIsInstructionsOpen(true)}
        />
      </GroupedList>
      {isInstructionsOpen && (
        <WidgetInstructionsSheet onClose={() => setIsInstructionsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md } });
