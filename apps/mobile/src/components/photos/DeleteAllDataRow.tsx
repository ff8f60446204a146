import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name="trash-can-outline" color="critical" />}
        title={t('photos.deleteAll.action')}
        isDestructive
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAllDataSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
