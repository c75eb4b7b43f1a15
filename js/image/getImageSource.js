import {SAMPLE_IMAGES} from './sampleImages';

/** Returns the `source` prop for the patient's radiograph. */
export function getImageSource(patient) {
  return patient.isSample ? SAMPLE_IMAGES[patient.id].image : {uri: patient.imageUri};
}

/** Returns the `source` prop for the patient's thumbnail. */
export function getThumbnailSource(patient) {
  return patient.isSample ? SAMPLE_IMAGES[patient.id].thumbnail : {uri: patient.thumbnailUri};
}
