export {HomeListScreen} from './HomeListScreen';
