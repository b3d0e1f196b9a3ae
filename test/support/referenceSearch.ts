import {foldText} from '@/models/foldText';
import {sortNaturally, sortObjects} from '@/models/naturalOrder';

const NO_MATCH = Infinity;
const LABEL_SEPARATORS = /[ \-/\\.,:;+&#|()]+/;

function compactLabel(label) {
  return label
    .split(LABEL_SEPARATORS)
    .reduce((left, right) =>
      /\d$/.test(left) && /^\d/.test(right) ? `${left}/${right}` : left + right,
    );
}

function hasWordPrefix(text, prefix) {
  return Array.from({length: text.length}).some(
    (_, index) =>
      text.startsWith(prefix, index) &&
      !/[\p{L}\p{N}]$/u.test(text.slice(0, index)),
  );
}

function rankWord(word, primaryTexts, secondaryTexts) {
  if (primaryTexts.some(text => hasWordPrefix(text, word))) {
    return 3;
  }
  if (primaryTexts.some(text => text.includes(word))) {
    return 4;
  }
  return secondaryTexts.some(text => text.includes(word)) ? 5 : NO_MATCH;
}

function rankObject(object, zoneName, query) {
  const foldAll = texts => texts.map(text => foldText(text ?? ''));
  const primaryTexts = foldAll([
    object.physicalLabel,
    object.name,
    object.model,
  ]);
  const secondaryTexts = foldAll([
    object.purpose,
    object.locationNote,
    zoneName,
  ]);
  const [label] = primaryTexts;
  if (label === query) {
    return 1;
  }
  const labelParts = [
    label,
    ...label.split(/[/,;+&]/),
    ...label.split(LABEL_SEPARATORS),
  ];
  if (
    labelParts.map(compactLabel).filter(Boolean).includes(compactLabel(query))
  ) {
    return 2;
  }
  return Math.max(
    ...query
      .split(' ')
      .map(word => rankWord(word, primaryTexts, secondaryTexts)),
  );
}

/** Ranks every row with no index. Returns the matching objects, then the matching zones. */
export function searchByScanning({objects, zones}, typedQuery) {
  const query = foldText(typedQuery);
  if (query === '') {
    return [];
  }
  const matchingObjects = sortObjects(objects)
    .map(object => {
      const zone = zones.find(({id}) => id === object.zoneId);
      return {...object, rank: rankObject(object, zone.name, query)};
    })
    .filter(object => object.rank !== NO_MATCH)
    .sort((left, right) => left.rank - right.rank);
  const matchingZones = zones.filter(zone =>
    query.split(' ').every(word => foldText(zone.name).includes(word)),
  );
  return [
    ...matchingObjects,
    ...sortNaturally(matchingZones, zone => zone.name),
  ];
}
