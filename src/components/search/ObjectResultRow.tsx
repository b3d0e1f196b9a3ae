import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {LabelChip} from '@/components/LabelChip';
import {OBJECT_KIND_ICONS} from '@/constant/icons';
import {type ExcerptField, explainMatch} from '@/models/search/explainMatch';
import {formatLocation, type ObjectResult} from '@/models/search/results';

import {HighlightedText} from './HighlightedText';
import {type ResultPressProps, ResultRow} from './ResultRow';

const FIELD_NAMES: Record<ExcerptField, string> = {
  model: 'Model',
  purpose: 'Purpose',
  locationNote: 'Location',
};

interface ObjectResultRowProps extends ResultPressProps {
  result: ObjectResult;
  foldedQuery?: string;
}

export function ObjectResultRow({
  result: {object, locationNames},
  foldedQuery = '',
  ...pressProps
}: ObjectResultRowProps) {
  const {name, physicalLabel, kind, emergency} = object;
  const match = explainMatch(object, foldedQuery);
  const zoneName = locationNames.at(-1) ?? '';
  return (
    <ResultRow
      icon={
        <IconTile
          icon={OBJECT_KIND_ICONS[kind]}
          color={emergency ? 'danger' : 'ink'}
        />
      }
      title={<HighlightedText text={name} foldedWords={match.nameWords} />}
      chip={
        physicalLabel !== null && (
          <LabelChip
            label={physicalLabel}
            isHighlighted={match.isLabelMatched}
            className="max-w-full"
          />
        )
      }
      excerpts={match.excerpts.map(({field, text, words}) => (
        <AppText key={field} className="text-detail">
          {FIELD_NAMES[field]}:{' '}
          <HighlightedText text={text} foldedWords={words} />
        </AppText>
      ))}
      location={
        <>
          {formatLocation(locationNames).slice(0, -zoneName.length)}
          <HighlightedText text={zoneName} foldedWords={match.zoneWords} />
        </>
      }
      {...pressProps}
    />
  );
}
