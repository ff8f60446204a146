import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { useFieldStyles } from './fieldStyles';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  error?: string | null;
  /** Shown before the calendar icon. */
  accessory?: ReactNode;
}

/** The picker accepts any date, so that `error` can explain why one is refused. */
export function DateField({
  label,
  value,
  onChange,
  error,
  accessory,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const { DatePicker } = useServices().views;
  const currentDate = useAppSelector(selectCurrentDate);
  const [isOpen, setIsOpen] = useState(false);
  const text = value === null ? t('common.chooseDate') : formatDate(value, 'long');

  return (
    <FormField label={label} error={error}>
      <PressableScale
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        style={[styles.box, isOpen && styles.focusedBox, error ? styles.invalidBox : null]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      >
        <AppText style={[styles.value, value === null && { color: colors.textMuted }]}>
          {text}
        </AppText>
        {accessory}
        <Icon name="calendar-month" color={error ? 'critical' : 'accent'} />
      </PressableScale>
      {isOpen && (
        <DatePicker
          label={label}
          value={value ?? currentDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}
