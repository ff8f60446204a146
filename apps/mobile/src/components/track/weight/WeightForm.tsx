import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGestation } from '../../../domain/gestation';
import type { Pregnancy } from '../../../domain/pregnancy';
import type { WeightEntry } from '../../../domain/weightEntry';
import { useIsLayoutNarrow } from '../../../hooks/useIsLayoutNarrow';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatMeasurement } from '../../../i18n/measurementText';
import { ActionButton } from '../../ui/ActionButton';
import { DateField } from '../../ui/DateField';
import { InlineNotice } from '../../ui/InlineNotice';
import { NumberInput } from '../../ui/NumberInput';
import { SheetHeader } from '../../ui/SheetHeader';
import { hideSnackbar } from '../../ui/Snackbar';
import { StatusBadge } from '../../ui/StatusBadge';
import { ReplaceEntryQuestion } from './ReplaceEntryQuestion';
import { useWeightForm } from './useWeightForm';

interface WeightFormProps {
  title: string;
  pregnancy: Pregnancy;
  /** Null for a new entry. */
  editedEntry: WeightEntry | null;
  onSave(entry: WeightEntry): void;
  onDelete(entry: WeightEntry): void;
  onClose(): void;
}

/** The content of the add and edit sheet. It asks before replacing another entry. */
export function WeightForm({
  title,
  pregnancy,
  editedEntry,
  onSave,
  onDelete,
  onClose,
}: WeightFormProps): ReactElement {
  const { t } = useTranslation();
  const scale = useWeightScale();
  const isNarrow = useIsLayoutNarrow();
  const form = useWeightForm(pregnancy, editedEntry);
  const { conflictingEntry } = form;
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<WeightEntry | null>(null);

  // The snackbar would cover the Save button.
  useEffect(() => hideSnackbar(), []);

  const submitForm = (): void => {
    const entry = form.validateEntry();
    if (entry && conflictingEntry) {
      setUnconfirmedEntry(entry);
    } else if (entry) {
      onSave(entry);
    }
  };

  if (unconfirmedEntry && conflictingEntry) {
    return (
      <ReplaceEntryQuestion
        savedEntry={conflictingEntry}
        newEntry={unconfirmedEntry}
        onReplace={() => onSave(unconfirmedEntry)}
        onCancel={() => setUnconfirmedEntry(null)}
      />
    );
  }

  const { week } = getGestation(pregnancy.dueDate, form.date);
  return (
    <>
      <SheetHeader title={title} onClose={onClose} />
      <NumberInput
        label={t('common.measurement.weight')}
        scale={scale}
        input={form.input}
        error={form.weightError}
        onChange={form.setInput}
        onStep={form.stepInput}
      />
      <DateField
        label={t('track.weight.date')}
        value={form.date}
        error={form.dateError}
        onChange={form.setDate}
        accessory={
          !isNarrow && form.dateError === null && <StatusBadge label={t('common.week', { week })} />
        }
      />
      {conflictingEntry && (
        <InlineNotice
          tone="warning"
          icon="swap-horizontal"
          message={t('track.weight.occupiedDate', {
            weight: formatMeasurement(conflictingEntry.weightKg, scale),
          })}
        />
      )}
      <ActionButton label={t('common.save')} onPress={submitForm} />
      {editedEntry && (
        <ActionButton
          label={t('track.weight.deleteEntry')}
          variant="destructiveTonal"
          isCompact
          onPress={() => onDelete(editedEntry)}
        />
      )}
    </>
  );
}
