export { SAMPLE_HOME } from './everyday-stops';
export { getSampleImageUri, pickGenericImage } from './images';
export { createSampleLibrary } from './sample-library';
export { createSampleSegmenter } from './sample-segmenter';
