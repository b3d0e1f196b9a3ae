import Printer from 'lucide-react-native/icons/printer';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import type {IconComponent} from '@/constant/icons';
import type {ProFeature} from '@/models/entitlement';

interface Benefit {
  icon: IconComponent;
  title: string;
  description: string;
}

const BENEFITS: Record<ProFeature, Benefit> = {
  handoff: {
    icon: Share,
    title: 'Handoff export',
    description: 'Give the whole record to its next owner.',
  },
  printing: {
    icon: Printer,
    title: 'Printing',
    description: 'Labels and registers to keep at the panel.',
  },
  ar: {
    icon: ScanEye,
    title: 'Augmented reality',
    description: 'See labels on the real equipment.',
  },
  scanning: {
    icon: ScanText,
    title: 'Document scanning',
    description: 'Turn paper manuals and bills into PDFs.',
  },
};

/** `requestedFeature` is the one that opened the paywall, if any. */
export function ProBenefits({
  requestedFeature,
}: {
  requestedFeature?: ProFeature;
}) {
  return (
    <View className="gap-3 px-5">
      <AppText className="text-muted">
        {requestedFeature
          ? `${BENEFITS[requestedFeature].title} needs Pro. `
          : null}
        Records, import and backup stay free.
      </AppText>
      {Object.entries(BENEFITS).map(([feature, benefit]) => (
        <View key={feature} accessible className="flex-row items-center gap-3">
          <IconTile
            icon={benefit.icon}
            color={feature === requestedFeature ? 'accent' : 'ink'}
          />
          <View className="flex-1">
            <AppText className="font-semibold">{benefit.title}</AppText>
            <AppText className="text-detail text-muted">
              {benefit.description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
