import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '../../components/help/CallButton';
import { ReassuranceCard } from '../../components/help/ReassuranceCard';
import { WarningSignsCard } from '../../components/help/WarningSignsCard';
import { PhoneNumberSheet } from '../../components/settings/PhoneNumberSheet';
import { ActionButton } from '../../components/ui/ActionButton';
import { InlineNotice } from '../../components/ui/InlineNotice';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppSelector } from '../../hooks/useStore';
import { selectMaternityUnitPhone } from '../../store/preferencesSlice';
import { selectGestation, selectIsAfterLoss } from '../../store/pregnanciesSlice';

const AUDIENCES = ['pregnancy', 'afterBirth', 'newborn'] as const;

export function UrgentHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const isPregnant = useAppSelector(selectGestation) !== null;
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  const hasPhoneNumber = useAppSelector(selectMaternityUnitPhone) !== null;
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const [audience, setAudience] = useState<(typeof AUDIENCES)[number]>(
    isPregnant ? 'pregnancy' : 'afterBirth',
  );
  const signs = t(`help.signs.${isAfterLoss ? 'loss' : audience}`, { returnObjects: true });

  return (
    <ScrollScreen header={<ScreenHeader title={t('help.title')} />}>
      <ReassuranceCard />
      {hasPhoneNumber ? (
        <CallButton />
      ) : (
        <ActionButton
          label={t('help.saveNumber')}
          icon="phone-plus-outline"
          variant="tonal"
          isCompact
          onPress={() => setIsEditingNumber(true)}
        />
      )}
      {!isAfterLoss && (
        <SegmentedControl
          label={t('help.audience')}
          options={AUDIENCES.map((value) => ({ value, label: t(`help.audiences.${value}`) }))}
          value={audience}
          onChange={setAudience}
        />
      )}
      <WarningSignsCard
        tone="critical"
        icon="ambulance"
        title={t('help.emergencyTitle')}
        signs={signs.emergency}
      />
      <WarningSignsCard
        tone="warning"
        icon="phone-in-talk"
        title={signs.urgentTitle}
        signs={signs.urgent}
      />
      <InlineNotice icon="hospital-building" message={t('help.noAnswer')} />
      <MedicalDisclaimer />
      {isEditingNumber && <PhoneNumberSheet onClose={() => setIsEditingNumber(false)} />}
    </ScrollScreen>
  );
}
