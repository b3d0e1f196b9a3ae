export {PhotoEditorScreen} from './PhotoEditorScreen';
