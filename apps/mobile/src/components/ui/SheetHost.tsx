import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegisterSheetContext } from './sheetContext';

/** Draws every `ModalSheet` above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        {/* A view that is flattened and then restored would remount its native children. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
