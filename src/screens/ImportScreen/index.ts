export {ImportScreen} from './ImportScreen';
