export {ChecklistFormScreen} from './ChecklistFormScreen';
