import MapPin from 'lucide-react-native/icons/map-pin';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Choice, ChoiceChips} from '@/components/ChoiceChips';
import {mergeClassNames} from '@/components/mergeClassNames';
import type {PhotoViewport} from '@/components/photoCanvas/usePhotoViewport';
import {ZoomButtons} from '@/components/photoCanvas/ZoomButtons';

import {PhotoStepper} from '../components/PhotoStepper';
import type {EditorState, Tool} from '../hooks/usePhotoEditor';

const TOOL_CHOICES: Choice<Tool>[] = [
  {value: 'pin', label: 'Pin', icon: MapPin},
  {value: 'region', label: 'Mark area', icon: SquareDashed},
];

function getInstruction(editor: EditorState): string {
  const {tool, marks, objectToPin, zoneToMark, regionRefusal} = editor;
  if (objectToPin) {
    return `Tap the photo to pin “${objectToPin.name}”.`;
  }
  if (zoneToMark) {
    return `Drag a box around “${zoneToMark.name}”.`;
  }
  const hasMarks = marks.some(mark => mark.type === tool);
  if (tool === 'pin') {
    return hasMarks
      ? 'Tap to add a pin, drag to move one.'
      : 'Tap a breaker, valve or other object to pin it.';
  }
  if (regionRefusal) {
    return regionRefusal;
  }
  return hasMarks
    ? 'Drag to draw an area, move one or pull its corners.'
    : 'Drag a box around a panel, cabinet or other zone.';
}

interface ToolbarProps {
  editor: EditorState;
  viewport: PhotoViewport;
}

export function Toolbar({editor, viewport}: ToolbarProps) {
  const photoCount = editor.editedZone.photos.length;
  const hasRequest = Boolean(editor.objectToPin ?? editor.zoneToMark);
  return (
    <View className="gap-1 pb-2 pl-5 pr-2 pt-1">
      <View className="min-h-12 flex-row items-center gap-2">
        <AppText
          numberOfLines={3}
          className={mergeClassNames(
            'flex-1 py-1 text-caption',
            hasRequest ? 'font-semibold text-accent' : 'text-muted',
          )}>
          {getInstruction(editor)}
        </AppText>
        {photoCount > 1 && (
          <PhotoStepper
            photoIndex={editor.photoIndex}
            photoCount={photoCount}
            onStep={editor.stepPhoto}
          />
        )}
      </View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ChoiceChips
            label="Tool"
            choices={TOOL_CHOICES}
            value={editor.tool}
            onChange={editor.selectTool}
          />
        </View>
        <ZoomButtons viewport={viewport} />
      </View>
    </View>
  );
}
