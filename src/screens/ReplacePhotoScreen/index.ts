export {ReplacePhotoScreen} from './ReplacePhotoScreen';
