export {ObjectFormScreen} from './ObjectFormScreen';
