/** The bundled radiograph and thumbnail of each sample, by sample id. */
export const SAMPLE_IMAGES = {
  adam: {image: require('./samples/adam.jpg'), thumbnail: require('./samples/adamThumbnail.jpg')},
  bianca: {image: require('./samples/bianca.jpg'), thumbnail: require('./samples/biancaThumbnail.jpg')},
  cyrus: {image: require('./samples/cyrus.jpg'), thumbnail: require('./samples/cyrusThumbnail.jpg')},
  daria: {image: require('./samples/daria.jpg'), thumbnail: require('./samples/dariaThumbnail.jpg')},
  emil: {image: require('./samples/emil.jpg'), thumbnail: require('./samples/emilThumbnail.jpg')},
  farah: {image: require('./samples/farah.jpg'), thumbnail: require('./samples/farahThumbnail.jpg')},
  gustav: {image: require('./samples/gustav.jpg'), thumbnail: require('./samples/gustavThumbnail.jpg')},
  hana: {image: require('./samples/hana.jpg'), thumbnail: require('./samples/hanaThumbnail.jpg')},
  ivo: {image: require('./samples/ivo.jpg'), thumbnail: require('./samples/ivoThumbnail.jpg')},
  jonas: {image: require('./samples/jonas.jpg'), thumbnail: require('./samples/jonasThumbnail.jpg')},
  keiko: {image: require('./samples/keiko.jpg'), thumbnail: require('./samples/keikoThumbnail.jpg')},
  leila: {image: require('./samples/leila.jpg'), thumbnail: require('./samples/leilaThumbnail.jpg')},
};
