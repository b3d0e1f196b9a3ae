export {TaskDetailScreen} from './TaskDetailScreen';
