import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {ObjectRow} from '@/components/ObjectRow';
import {type ExcerptField, explainMatch} from '@/models/search/explainMatch';
import {formatLocation, type ObjectResult} from '@/models/search/results';

import {HighlightedText} from './HighlightedText';

const FIELD_NAMES: Record<ExcerptField, string> = {
  model: 'Model',
  purpose: 'Purpose',
  locationNote: 'Location',
};

interface ObjectResultRowProps {
  result: ObjectResult;
  foldedQuery?: string;
  testID?: string;
  onPress(): unknown;
}

export function ObjectResultRow({
  result: {object, locationNames},
  foldedQuery = '',
  ...rowProps
}: ObjectResultRowProps) {
  const match = explainMatch(object, foldedQuery);
  const zoneName = locationNames.at(-1) ?? '';
  return (
    <ObjectRow
      object={object}
      title={
        <HighlightedText text={object.name} foldedWords={match.nameWords} />
      }
      trailing={
        object.physicalLabel !== null && (
          <LabelChip
            label={object.physicalLabel}
            isHighlighted={match.isLabelMatched}
          />
        )
      }
      hasChevron={false}
      {...rowProps}>
      {match.excerpts.map(({field, text, words}) => (
        <AppText key={field} numberOfLines={2} className="text-detail">
          {FIELD_NAMES[field]}:{' '}
          <HighlightedText text={text} foldedWords={words} />
        </AppText>
      ))}
      <AppText className="text-detail text-muted">
        {formatLocation(locationNames).slice(0, -zoneName.length)}
        <HighlightedText text={zoneName} foldedWords={match.zoneWords} />
      </AppText>
    </ObjectRow>
  );
}
