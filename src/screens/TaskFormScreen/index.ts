export {TaskFormScreen} from './TaskFormScreen';
