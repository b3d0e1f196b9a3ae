import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import {formatLocation, type ZoneResult} from '@/models/search/results';
import {listWords} from '@/models/search/searchText';

import {HighlightedText} from './HighlightedText';

interface ZoneResultRowProps {
  result: ZoneResult;
  foldedQuery: string;
  testID?: string;
  onPress(): unknown;
}

export function ZoneResultRow({
  result: {zone, locationNames},
  foldedQuery,
  ...rowProps
}: ZoneResultRowProps) {
  return (
    <ListRow
      title={
        <HighlightedText
          text={zone.name}
          foldedWords={listWords(foldedQuery)}
        />
      }
      leading={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} color="accent" />}
      {...rowProps}>
      <AppText className="text-detail text-muted">
        {formatLocation(locationNames)}
      </AppText>
    </ListRow>
  );
}
