export {HomeDetailScreen} from './HomeDetailScreen';
