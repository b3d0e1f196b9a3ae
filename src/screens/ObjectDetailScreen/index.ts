export {ObjectDetailScreen} from './ObjectDetailScreen';
