export {PrintPreviewScreen} from './PrintPreviewScreen';
