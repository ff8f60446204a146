import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreForm } from '../../components/photos/RestoreForm';
import { RestoreStatus } from '../../components/photos/RestoreStatus';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const [hasRestored, setHasRestored] = useState(false);
  return (
    <ScrollScreen header={<ScreenHeader title={t('photos.restore.title')} />}>
      {hasRestored ? <RestoreStatus /> : <RestoreForm onRestored={() => setHasRestored(true)} />}
    </ScrollScreen>
  );
}
