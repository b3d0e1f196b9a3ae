import {Button, type ButtonProps} from '@/components/Button';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';

interface SaveToFilesButtonProps extends Pick<
  ButtonProps,
  'variant' | 'disabled' | 'isCompact'
> {
  path: string;
}

/** For a file from another app, which may be the only copy. */
export function SaveToFilesButton({path, ...props}: SaveToFilesButtonProps) {
  const {sharing} = useServices();
  const {showToast} = useToast();

  async function saveFile() {
    if ((await sharing.saveToFiles(path)) === 'shared') {
      showToast('Saved to Files');
    }
  }

  return <Button label="Save to Files" onPress={saveFile} {...props} />;
}
