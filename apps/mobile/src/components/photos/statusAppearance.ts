import type { PhotoStatus } from '../../store/photos/photoSelectors';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

export const STATUS_APPEARANCE: Record<PhotoStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  uploading: { tone: 'accent', icon: 'cloud-upload-outline' },
  uploaded: { tone: 'success', icon: 'cloud-check' },
  downloading: { tone: 'accent', icon: 'cloud-download-outline' },
  failed: { tone: 'critical', icon: 'alert-circle' },
};
