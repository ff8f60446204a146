import { i18n } from '../../i18n';
import { showSnackbar } from '../ui/Snackbar';

export function showUndoSnackbar(message: string, onUndo: () => void): void {
  showSnackbar({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}
