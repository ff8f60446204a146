import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ActionButton } from '../components/ui/ActionButton';
import { parseCalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { DatePickerProps } from '../services/nativeViews';
import { useTheme } from '../theme';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />;
}

function DateDialog({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseCalendarDate(value),
      onValueChange: (_event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function InlineCalendar({ value, onChange, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <DateTimePicker
        value={parseCalendarDate(value)}
        display="inline"
        accentColor={colors.accent}
        onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      />
      <ActionButton
        label={t('common.done')}
        variant="tonal"
        isCompact
        onPress={() => {
          // The calendar reports no change when the date that it opened on is the right one.
          onChange(value);
          onClose();
        }}
      />
    </View>
  );
}
