import {IconTile} from '@/components/IconTile';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import {formatLocation, type ZoneResult} from '@/models/search/results';
import {listWords} from '@/models/search/searchText';

import {HighlightedText} from './HighlightedText';
import {type ResultPressProps, ResultRow} from './ResultRow';

interface ZoneResultRowProps extends ResultPressProps {
  result: ZoneResult;
  foldedQuery: string;
}

export function ZoneResultRow({
  result: {zone, locationNames},
  foldedQuery,
  ...pressProps
}: ZoneResultRowProps) {
  return (
    <ResultRow
      icon={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} color="accent" />}
      title={
        <HighlightedText
          text={zone.name}
          foldedWords={listWords(foldedQuery)}
        />
      }
      location={formatLocation(locationNames)}
      {...pressProps}
    />
  );
}
