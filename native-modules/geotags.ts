import type {Geotags} from '@/ports/geotags';

import NativeHearthpinGeotags from '../specs/NativeHearthpinGeotags';

export const geotags: Geotags = {
  findGeotaggedPaths: paths => NativeHearthpinGeotags.findGeotaggedPaths(paths),
};
