/** The bundled radiograph and thumbnail of each sample, by sample id. */
export const SAMPLE_IMAGES = {
  adam: {image: require('./samples/adam.jpg'), thumbnail: require('./samples/adamThumbnail.jpg')},
  bianca: {image: require('./samples/bianca.jpg'), thumbnail: require('./samples/biancaThumbnail.jpg')},
  cyrus: {image: require('./samples/cyrus.jpg'), thumbnail: require('./samples/cyrusThumbnail.jpg')},
};
