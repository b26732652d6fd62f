export { isPhotoFileName, readExifAsset } from './read-exif-asset';
