import path from 'node:path';
import sharp from 'sharp';
import {renderRadiograph} from './render/renderRadiograph';

const IMAGE_DIRECTORY = path.join(__dirname, '../../js/image/samples');
const IMAGE_QUALITY = 86;
const THUMBNAIL_QUALITY = 78;
const THUMBNAIL_WIDTH = 360;

export function getImagePaths(sampleId) {
  return {
    imagePath: path.join(IMAGE_DIRECTORY, `${sampleId}.jpg`),
    thumbnailPath: path.join(IMAGE_DIRECTORY, `${sampleId}Thumbnail.jpg`),
  };
}

/** Renders `scene` and writes its image and thumbnail. */
export async function writeImages(scene, {isFacingLeft = false}) {
  const {widthPx: width, heightPx: height} = scene.machine;
  const {imagePath, thumbnailPath} = getImagePaths(scene.id);
  const image = sharp(renderRadiograph(scene), {raw: {width, height, channels: 1}})
    .flop(isFacingLeft)
    .toColorspace('b-w');
  await image.clone().jpeg({quality: IMAGE_QUALITY}).toFile(imagePath);
  await image.clone().resize(THUMBNAIL_WIDTH).jpeg({quality: THUMBNAIL_QUALITY}).toFile(thumbnailPath);
}
