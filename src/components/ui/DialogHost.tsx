import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ShowDialogContext } from '../../hooks/useDialog';
import type { DialogRequest, ShowDialog } from '../../hooks/useDialog';
import { Dialog } from './Dialog';

interface OpenDialog {
  request: DialogRequest;
  resolve: (isConfirmed: boolean) => void;
}

/**
 * Draws dialogs over `children`. Each route has its own host, because iOS presents a modal route
 * above everything that the routes below it draw.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);

  const showDialog: ShowDialog = (request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setOpenDialog({ request, resolve }));
  };

  function answerDialog(isConfirmed: boolean): void {
    openDialog?.resolve(isConfirmed);
    setOpenDialog(null);
  }

  return (
    <ShowDialogContext value={showDialog}>
      <View aria-hidden={openDialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {openDialog && <Dialog {...openDialog.request} onAnswer={answerDialog} />}
    </ShowDialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
