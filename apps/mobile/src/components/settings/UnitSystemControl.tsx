import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../domain/measurements';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged, selectUnitSystem } from '../../store/preferencesSlice';
import { SegmentedControl } from '../ui/SegmentedControl';

interface UnitSystemControlProps {
  onChange?(): void;
}

/** Shows and saves the unit preference. */
export function UnitSystemControl({ onChange }: UnitSystemControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('common.unitSystems.label')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.unitSystems.${value}`) }))}
      value={useAppSelector(selectUnitSystem)}
      onChange={(unitSystem) => {
        dispatch(preferencesChanged({ unitSystem }));
        onChange?.();
      }}
    />
  );
}
