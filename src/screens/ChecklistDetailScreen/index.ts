export {ChecklistDetailScreen} from './ChecklistDetailScreen';
