import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ScanText from 'lucide-react-native/icons/scan-text';

import {ProBadge} from '@/components/ProBadge';
import {attachFile, attachPicture} from '@/features/documents/attachDocument';
import {scanDocument} from '@/features/documents/scanDocument';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/hooks/useServices';
import {useRequirePro} from '@/modals/paywall/useRequirePro';
import {usePickPhotos} from '@/modals/photoSource/usePickPhotos';
import {useActionMenu} from '@/modals/useActionMenu';
import {useConfirm} from '@/modals/useConfirm';

import {useRenameDocument} from './useRenameDocument';
import {useSaveDocument} from './useSaveDocument';

/** A photo or scan is saved before its title is asked for, so dismissing that form loses nothing. */
export function useAddDocument(objectId: string) {
  const services = useServices();
  const cameraPermission = usePermission('camera');
  const confirmAction = useConfirm();
  const pickPhotos = usePickPhotos();
  const renameDocument = useRenameDocument();
  const requirePro = useRequirePro();
  const saveDocument = useSaveDocument(objectId);
  const showMenu = useActionMenu();

  async function addFile() {
    const source = await services.pickers.pickFile();
    if (source) {
      await saveDocument(source, attachFile);
    }
  }

  async function addPhoto() {
    const [source] = await pickPhotos({
      title: 'Add a photo',
      allowMultiple: false,
    });
    const document = source && (await saveDocument(source, attachPicture));
    if (document) {
      await renameDocument(document);
    }
  }

  async function requireCamera(): Promise<boolean> {
    if ((await cameraPermission.requestAccess()) === 'granted') {
      return true;
    }
    const shouldOpenSettings = await confirmAction({
      title: 'Camera access is off',
      message:
        'Scanning needs the camera. Allow it in Settings, or add a file.',
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) {
      await services.device.openSystemSettings();
    }
    return false;
  }

  async function addScan() {
    if (!(await requirePro('scanning')) || !(await requireCamera())) {
      return;
    }
    const source = await scanDocument(services);
    const document = source && (await saveDocument(source, attachFile));
    if (document) {
      await renameDocument(document);
    }
  }

  return () =>
    showMenu('Add document', [
      {label: 'File', icon: FileText, onSelect: addFile},
      {label: 'Photo', icon: Camera, onSelect: addPhoto},
      {
        label: 'Scan',
        icon: ScanText,
        trailing: <ProBadge />,
        onSelect: addScan,
      },
    ]);
}
