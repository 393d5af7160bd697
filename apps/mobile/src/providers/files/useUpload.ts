import { getDocumentAsync } from 'expo-document-picker';
import { useApi } from '../../api/api';
import { errorText } from '../../api/errors';
import { useRefresh } from '../../api/queries';
import { useViewer } from '../../api/useViewer';
import { showNotice } from '../../stores/notices';
import { uploadBatch } from './batch';

/** Opens the system's file picker and uploads what the rider picks. */
export function useUpload(): (onPicked?: () => void) => void {
  const api = useApi();
  const refresh = useRefresh();
  const { guardWrite } = useViewer();

  async function pickAndUpload(onPicked?: () => void): Promise<void> {
    // Any type, since phones know none for FIT. As base64 an archive would not fit in memory.
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (!assets) return;
    onPicked?.();
    await uploadBatch(api, assets, () => void refresh(['listImports']));
  }

  return (onPicked) =>
    guardWrite(() => void pickAndUpload(onPicked).catch((error) => showNotice(errorText(error))));
}
