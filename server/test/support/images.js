import sharp from 'sharp';
import {createMedia} from './factories.js';

/** Stores the output of the sharp pipeline `image`. */
export const storeImage = async (server, image) =>
  createMedia(server, {content: await image.toBuffer()});

export const fetchMetadata = async (server, mediaPath) => {
  const response = await server.client.get(mediaPath).expect(200);
  return sharp(response.body).metadata();
};
