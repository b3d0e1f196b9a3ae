export {ZoneFormScreen} from './ZoneFormScreen';
