/** Adds `depth` zones, each inside the previous one, and returns them top level first. */
export function addZoneChain(builder, depth, nameSuffix = '') {
  const zones = [];
  for (let level = 1; level <= depth; level += 1) {
    zones.push(builder.addZone(`Level ${level}${nameSuffix}`, zones.at(-1)));
  }
  return zones;
}
