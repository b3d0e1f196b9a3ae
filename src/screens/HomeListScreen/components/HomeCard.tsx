import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {IconTile} from '@/components/IconTile';
import {PhotoImage} from '@/components/PhotoImage';
import {Touchable} from '@/components/Touchable';
import type {HomeSummary} from '@/database/homes';
import {formatCount} from '@/models/displayText';
import {describeHomeOrigin} from '@/models/homeNames';

interface HomeCardProps {
  home: HomeSummary;
  onOpen(): void;
  onShowMenu(): unknown;
}

export function HomeCard({home, onOpen, onShowMenu}: HomeCardProps) {
  const origin = describeHomeOrigin(home);
  return (
    <View className="mx-5 mb-4 overflow-hidden rounded-card border border-line bg-raised">
      <Touchable testID="home-card" onPress={onOpen} onLongPress={onShowMenu}>
        {home.coverPath !== null && (
          <View className="aspect-[2/1] bg-band">
            <PhotoImage filePath={home.coverPath} />
          </View>
        )}
        <View className="flex-row items-center gap-3 py-3 pl-4 pr-13">
          {home.coverPath === null && <IconTile icon={House} color="accent" />}
          <View className="flex-1 gap-0.5">
            <AppText className="text-heading font-bold">{home.name}</AppText>
            <View className="flex-row flex-wrap gap-x-3">
              <AppText className="text-detail text-muted">
                {formatCount(home.zoneCount, 'zone')}
              </AppText>
              <AppText className="text-detail text-muted">
                {formatCount(home.openTaskCount, 'open task')}
              </AppText>
            </View>
            {origin !== null && (
              <AppText numberOfLines={3} className="text-caption text-muted">
                {origin}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        label={`Home options: ${home.name}`}
        icon={Ellipsis}
        color="muted"
        className="absolute bottom-3.5 right-1.5"
        onPress={onShowMenu}
      />
    </View>
  );
}
