import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '../../components/track/HistoryList';
import { showUndoSnackbar } from '../../components/track/showUndoSnackbar';
import { AddWeightButton } from '../../components/track/weight/AddWeightButton';
import { WeightChartCard } from '../../components/track/weight/WeightChartCard';
import { WeightForm } from '../../components/track/weight/WeightForm';
import { WeightRow } from '../../components/track/weight/WeightRow';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { showSnackbar } from '../../components/ui/Snackbar';
import type { WeightEntry } from '../../domain/weightEntry';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTrackedPregnancy } from '../../hooks/useTrackedPregnancy';
import type { RootStackParamList } from '../../navigators/routes';
import { selectWeightPoints } from '../../store/track/historySelectors';
import { weightEntryDeleted, weightEntrySaved } from '../../store/track/weightEntriesSlice';

export function WeightScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Weight'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { pregnancyId, shouldOpenForm = false } = route.params ?? {};
  const { pregnancy, gestation, subtitle } = useTrackedPregnancy(pregnancyId);
  const points = useAppSelector((state) => selectWeightPoints(state, pregnancyId));
  const [isFormOpen, setIsFormOpen] = useState(shouldOpenForm);
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  const isActive = gestation !== null;
  const formTitle = t(editedEntry ? 'track.weight.editTitle' : 'track.weight.addTitle');

  const openForm = useCallback((entry: WeightEntry | null) => {
    setEditedEntry(entry);
    setIsFormOpen(true);
  }, []);

  const closeForm = (): void => setIsFormOpen(false);

  const saveEntry = (entry: WeightEntry): void => {
    dispatch(weightEntrySaved(entry));
    closeForm();
    haptics.play('success');
    showSnackbar({ message: t('track.weight.saved') });
  };

  const deleteEntry = useCallback(
    (entry: WeightEntry) => {
      dispatch(weightEntryDeleted(entry.id));
      setIsFormOpen(false);
      showUndoSnackbar(t('track.weight.deleted'), () => dispatch(weightEntrySaved(entry)));
    },
    [dispatch, t],
  );

  return (
    <>
      <ScreenHeader
        title={t('track.weight.title')}
        subtitle={subtitle}
        action={isActive && <AddWeightButton onPress={() => openForm(null)} />}
      />
      <HistoryList
        title={t('track.weight.entries')}
        items={points}
        renderRow={(point) => (
          <WeightRow
            point={point}
            onEdit={isActive ? openForm : undefined}
            onDelete={deleteEntry}
          />
        )}
        emptyText={
          gestation && {
            title: t('track.weight.emptyTitle'),
            message: t('track.weight.emptyMessage'),
          }
        }
        header={
          pregnancy && (isActive || points.length > 0) ? (
            <WeightChartCard pregnancy={pregnancy} points={points} isActive={isActive} />
          ) : null
        }
      />
      {isFormOpen && isActive && pregnancy && (
        <ModalSheet label={formTitle} isDismissible={false} onClose={closeForm}>
          <WeightForm
            title={formTitle}
            pregnancy={pregnancy}
            editedEntry={editedEntry}
            onSave={saveEntry}
            onDelete={deleteEntry}
            onClose={closeForm}
          />
        </ModalSheet>
      )}
    </>
  );
}
