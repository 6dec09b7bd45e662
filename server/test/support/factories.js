// Each factory stores a valid row through the production repositories.
import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {storeMedia} from '../../src/resources/media/storeMedia.js';
import {saveProduct} from '../../src/resources/products/editingRepository.js';
import {saveProfiles} from '../../src/resources/profiles/editingRepository.js';

export * from './contentFactories.js';

export const buildImage = ({width = 60, height = 40, alpha = 1} = {}) =>
  sharp({
    create: {
      width,
      height,
      channels: 4,
      background: {r: 36, g: 85, b: 59, alpha},
    },
  });

export const createMedia = async (
  server,
  {content, originalName = 'photo.jpg'} = {},
) => {
  const sourcePath = path.join(tmpdir(), randomUUID());
  await writeFile(
    sourcePath,
    content ?? (await buildImage().jpeg().toBuffer()),
  );
  try {
    return await storeMedia(server, {sourcePath, originalName});
  } finally {
    await rm(sourcePath);
  }
};

export const createProduct = async (server, fields = {}) =>
  saveProduct(server.pool, {
    name: 'Evening Tea',
    shopPath: '/p/evening-tea',
    imagePath: fields.imagePath ?? (await createMedia(server)).path,
    ...fields,
  });

export const createProfile = (server, fields = {}) =>
  saveProfiles(server.pool, [
    {
      memberId: 'AB1234',
      displayName: 'Anna Berg',
      referralUrl: 'https://shop.example/r/AB1234',
      photoUrl: null,
      verifiedSubdomain: null,
      ...fields,
    },
  ]);
