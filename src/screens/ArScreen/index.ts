export {ArScreen} from './ArScreen';
