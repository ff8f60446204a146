import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodyMeasurementFields } from '../../components/onboarding/BodyMeasurementFields';
import { WeekPreviewCard } from '../../components/onboarding/WeekPreviewCard';
import { ActionButton } from '../../components/ui/ActionButton';
import { DateField } from '../../components/ui/DateField';
import { Footnote } from '../../components/ui/Footnote';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { hideSnackbar } from '../../components/ui/Snackbar';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  DATE_KINDS,
  type DateKind,
  toPregnancyDates,
  validatePregnancyDate,
} from '../../domain/pregnancyDates';
import { useMeasurementForm } from '../../hooks/useMeasurementForm';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { pregnancyStarted, selectCurrentPregnancy } from '../../store/pregnanciesSlice';
import { spacing } from '../../theme';

/** Starts the first pregnancy, or a later one. */
export function DatesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const currentDate = useAppSelector(selectCurrentDate);
  const previousPregnancy = useAppSelector(selectCurrentPregnancy);
  const [kind, setKind] = useState<DateKind>('lmp');
  const [enteredDates, setEnteredDates] = useState<Partial<Record<DateKind, CalendarDate>>>({});
  const weightForm = useMeasurementForm('weight', null);
  const heightForm = useMeasurementForm('height', previousPregnancy?.heightCm ?? null);

  // Undo would resume the ended pregnancy while this form starts another.
  useEffect(() => hideSnackbar(), []);

  const date = enteredDates[kind] ?? null;
  const dateError = date === null ? null : validatePregnancyDate(kind, date, currentDate);
  const dates = date === null || dateError ? null : toPregnancyDates(kind, date);

  const startPregnancy = (): void => {
    const weight = weightForm.validate();
    const height = heightForm.validate();
    if (!dates || weight.error || height.error) {
      return;
    }
    haptics.play('success');
    dispatch(
      pregnancyStarted({
        ...dates,
        prePregnancyWeightKg: weight.metricValue,
        heightCm: height.metricValue,
      }),
    );
  };

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('onboarding.datesTitle')} subtitle={t('onboarding.datesSubtitle')} />
      }
    >
      <View style={styles.form}>
        <SegmentedControl
          label={t('onboarding.dateKind')}
          options={DATE_KINDS.map((value) => ({ value, label: t(`common.dateKinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <DateField
          key={kind}
          label={t(`common.dateLabels.${kind}`)}
          value={date}
          onChange={(newDate) => setEnteredDates({ ...enteredDates, [kind]: newDate })}
          error={dateError && t(`common.dateErrors.${dateError}`)}
        />
        <WeekPreviewCard dueDate={dates?.dueDate ?? null} />
        <BodyMeasurementFields weightForm={weightForm} heightForm={heightForm} />
      </View>
      <ActionButton label={t('onboarding.submit')} isDisabled={!dates} onPress={startPregnancy} />
      <Footnote icon="lock-outline" text={t('onboarding.privacy')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.gutter, paddingVertical: spacing.sm },
});
