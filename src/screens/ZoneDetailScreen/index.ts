export {ZoneDetailScreen} from './ZoneDetailScreen';
