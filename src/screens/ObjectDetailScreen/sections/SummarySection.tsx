import Tag from 'lucide-react-native/icons/tag';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BreadcrumbTrail} from '@/components/BreadcrumbTrail';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {LabelChip} from '@/components/LabelChip';
import {LabelledValue} from '@/components/LabelledValue';
import {ListRow} from '@/components/ListRow';
import {ProBadge} from '@/components/ProBadge';
import {OBJECT_KIND_ICONS} from '@/constant/icons';
import type {ObjectDetail} from '@/database/objects/objectDetail';
import {useRequirePro} from '@/modals/paywall/useRequirePro';
import {OBJECT_KIND_NAMES} from '@/models/displayText';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {PinOnPhotoRow} from '../components/PinOnPhotoRow';
import {PinPreview} from '../components/PinPreview';

function ObjectHeading({object}: {object: HomeObject}) {
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={1} className="text-title font-bold">
        {object.name}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {object.physicalLabel !== null && (
          <LabelChip label={object.physicalLabel} isLarge />
        )}
        <View className="flex-row items-center gap-1.5">
          <Icon icon={OBJECT_KIND_ICONS[object.kind]} color="muted" size={18} />
          <AppText className="text-muted">
            {OBJECT_KIND_NAMES[object.kind]}
          </AppText>
        </View>
        {object.emergency && (
          <View className="rounded-full bg-dangerTint px-2.5 py-1">
            <AppText className="text-caption font-semibold text-danger">
              Emergency shutoff
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

export function SummarySection({detail}: {detail: ObjectDetail}) {
  const navigation = useAppNavigation();
  const requirePro = useRequirePro();
  const {object, breadcrumb, pinnedPhoto} = detail;

  async function printLabel() {
    if (await requirePro('printing')) {
      navigation.push('PrintPreview', {layout: 'label', objectId: object.id});
    }
  }

  return (
    <>
      <BreadcrumbTrail breadcrumb={breadcrumb} />
      <View className="gap-3 px-5 pb-2">
        <ObjectHeading object={object} />
        {pinnedPhoto && <PinPreview {...pinnedPhoto} />}
        <LabelledValue label="Purpose" value={object.purpose} />
        <LabelledValue label="Location note" value={object.locationNote} />
      </View>
      {!pinnedPhoto && <PinOnPhotoRow object={object} />}
      <ListRow
        title="Print label"
        aria-label="Print label"
        leading={<IconTile icon={Tag} />}
        trailing={<ProBadge />}
        onPress={printLabel}
      />
    </>
  );
}
